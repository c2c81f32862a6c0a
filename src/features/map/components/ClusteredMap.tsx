import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Bounds, Coordinates } from '@/lib/coordinates';
import { useServices } from '@/services';
import { MAX_MAP_ZOOM, type MapViewport } from '@/services/map';

import { createOffsetCamera, fitCamera } from '../camera';
import { createClusterIndex, type MapItem, type MapPin, type PinGroup } from '../clustering';
import { MapSurface } from './MapSurface';
import { ClusterButton, PinButton } from './MarkerButtons';
import type { PinAppearance } from './PinDisc';
import { ZoomButtons } from './ZoomButtons';

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];
/** The part of the window that the header, the tab bar and the panels leave to the map. */
const UNCOVERED_HEIGHT_RATIO = 0.5;
/** Keeps a selected marker clear of the preview card at the bottom of the map. */
const SELECTION_OFFSET = 100;

interface ClusteredMapProps<Pin> {
  pins: readonly Pin[];
  groups: readonly PinGroup[];
  /** The camera moves to show these points whenever the array is a new one. */
  focusPoints: readonly Coordinates[];
  describePin: (pin: Pin) => PinAppearance & { label: string };
  selectedIds: readonly number[];
  onSelect: (pinIds: number[]) => void;
  onViewportChange: (viewport: MapViewport) => void;
  renderFailure: (retry: () => void) => ReactElement;
  /** Drawn over the loaded map. */
  children: ReactNode;
}

export function ClusteredMap<Pin extends MapPin>({
  pins,
  groups,
  focusPoints,
  describePin,
  selectedIds,
  onSelect,
  onViewportChange,
  renderFailure,
  children,
}: ClusteredMapProps<Pin>): ReactElement {
  const { Marker } = useServices().map;
  const { width, height } = useWindowDimensions();
  const size = { width, height: height * UNCOVERED_HEIGHT_RATIO };
  const [camera, setCamera] = useState(() => fitCamera(focusPoints, size));
  const [fittedPoints, setFittedPoints] = useState(focusPoints);
  const [viewport, setViewport] = useState<MapViewport>({ ...camera, bounds: WORLD_BOUNDS });
  const listItems = useMemo(() => createClusterIndex(pins, groups), [pins, groups]);

  if (focusPoints !== fittedPoints && focusPoints.length > 0) {
    setFittedPoints(focusPoints);
    setCamera(fitCamera(focusPoints, size));
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    onViewportChange(nextViewport);
  }

  function selectPins(pinIds: number[], coordinates: Coordinates): void {
    Keyboard.dismiss();
    setCamera(createOffsetCamera(coordinates, viewport.zoom, SELECTION_OFFSET));
    onSelect(pinIds);
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    onSelect([]);
  }

  function renderButton(item: MapItem<Pin>): ReactElement {
    switch (item.kind) {
      case 'pin':
        return (
          <PinButton
            {...describePin(item.pin)}
            selected={selectedIds.includes(item.pin.id)}
            onPress={() => selectPins([item.pin.id], item.coordinates)}
          />
        );
      case 'stack':
        return (
          <ClusterButton
            count={item.count}
            onPress={() => selectPins(item.pinIds, item.coordinates)}
          />
        );
      case 'cluster': {
        // One level past the split, so that the parts stand clearly apart.
        const zoom = Math.min(item.expansionZoom + 1, MAX_MAP_ZOOM);
        return (
          <ClusterButton
            count={item.count}
            onPress={() => setCamera({ center: item.coordinates, zoom })}
          />
        );
      }
    }
  }

  return (
    <MapSurface
      interactive
      camera={camera}
      onViewportChange={handleViewportChange}
      onPress={clearSelection}
      renderFailure={renderFailure}
      overlay={
        <>
          {/* On a small screen, the preview of a selection reaches the buttons. */}
          {selectedIds.length === 0 && <ZoomButtons camera={viewport} onChange={setCamera} />}
          {children}
        </>
      }
    >
      {listItems(viewport.bounds, viewport.zoom).map((item) => (
        <Marker key={item.key} coordinates={item.coordinates}>
          {renderButton(item)}
        </Marker>
      ))}
    </MapSurface>
  );
}
