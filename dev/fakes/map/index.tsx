import { onlineManager } from '@tanstack/react-query';
import type { GeoProjection } from 'd3-geo';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { MapMarkerProps, MapService, MapViewProps } from '@/services/map';

import { BaseMap } from './BaseMap';
import { createProjection, getVisibleBounds, unprojectPoint, type Size } from './geography';

const MAX_TAP_DISTANCE = 4;
const MARKER_BOX_SIZE = 96;

const ProjectionContext = createContext<GeoProjection | null>(null);

interface Drag {
  startX: number;
  startY: number;
  x: number;
  y: number;
}

function DraggableMap({
  camera: targetCamera,
  size,
  interactive,
  onViewportChange,
  onPress,
  children,
}: MapViewProps & { size: Size }): ReactElement {
  const [lastPan, setLastPan] = useState({ targetCamera, camera: targetCamera });
  const [drag, setDrag] = useState<Drag | null>(null);
  const camera = lastPan.targetCamera === targetCamera ? lastPan.camera : targetCamera;
  const projection = createProjection(camera, size);

  const reportViewport = useEffectEvent(() =>
    onViewportChange?.({ ...camera, bounds: getVisibleBounds(camera, size) }),
  );
  useEffect(() => reportViewport(), [camera, size]);

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    setDrag({ startX: pageX, startY: pageY, x: 0, y: 0 });
  }

  function updateDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (drag) setDrag({ ...drag, x: pageX - drag.startX, y: pageY - drag.startY });
  }

  function endDrag({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    setDrag(null);
    if (drag && Math.hypot(drag.x, drag.y) > MAX_TAP_DISTANCE) {
      const center = unprojectPoint(projection, size.width / 2 - drag.x, size.height / 2 - drag.y);
      setLastPan({ targetCamera, camera: { center, zoom: camera.zoom } });
    } else {
      onPress?.(unprojectPoint(projection, locationX, locationY));
    }
  }

  return (
    <View
      onStartShouldSetResponder={() => interactive}
      onResponderGrant={startDrag}
      onResponderMove={updateDrag}
      onResponderRelease={endDrag}
      onResponderTerminationRequest={() => false}
      style={[
        StyleSheet.absoluteFill,
        drag && { transform: [{ translateX: drag.x }, { translateY: drag.y }] },
      ]}
    >
      <BaseMap camera={camera} size={size} />
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </View>
  );
}

function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  // Offline it fails, as Mapbox does without a cached style.
  const reportLoadResult = useEffectEvent(() =>
    onlineManager.isOnline() ? props.onLoad() : props.onLoadError(),
  );
  useEffect(() => reportLoadResult(), []);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.map}
    >
      {size && size.width > 0 && <DraggableMap {...props} size={size} />}
    </View>
  );
}

function FakeMarker({ coordinates, children }: MapMarkerProps): ReactElement {
  const [left, top] = use(ProjectionContext)?.([coordinates.lng, coordinates.lat]) ?? [];
  return <View style={[styles.marker, { left, top }]}>{children}</View>;
}

export const fakeMap: MapService = { MapView: FakeMapView, Marker: FakeMarker };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    pointerEvents: 'box-none',
  },
});
