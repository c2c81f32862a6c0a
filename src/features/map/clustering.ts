import Supercluster from 'supercluster';

import { convertToCoordinates, type Bounds, type Coordinates } from '@/lib/coordinates';
import { MAX_MAP_ZOOM } from '@/services/map';

/** In points. It keeps touch targets apart, and bounds the number of marker views on a screen. */
const CLUSTER_RADIUS = 52;
const MAX_STACKED_PIN_COUNT = 100;

export interface MapPin extends Coordinates {
  id: number;
}

/** Pins that the server has already grouped. */
export interface PinGroup extends Coordinates {
  count: number;
}

export type MapItem<Pin> = { key: string; coordinates: Coordinates } & (
  | { kind: 'pin'; pin: Pin }
  | { kind: 'cluster'; count: number; expansionZoom: number }
  // Pins that no zoom separates, such as hidden addresses in one locality.
  | { kind: 'stack'; count: number; pinIds: number[] }
);

type ListMapItems<Pin> = (bounds: Bounds, zoom: number) => MapItem<Pin>[];

/** Indexes the points once, and returns a function that lists the markers of a viewport. */
export function createClusterIndex<Pin extends MapPin>(
  pins: readonly Pin[],
  groups: readonly PinGroup[],
): ListMapItems<Pin> {
  const points = [...pins.map((pin) => ({ ...pin, count: 1, pin })), ...groups];
  const index = new Supercluster<{ count: number; pin?: Pin }, { count: number }>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_MAP_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (total, { count }) => {
      total.count += count;
    },
  }).load(
    points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: point,
    })),
  );

  return (bounds, zoom) =>
    index.getClusters(bounds, zoom).map(({ geometry, properties }): MapItem<Pin> => {
      const { count } = properties;
      const item = {
        key: geometry.coordinates.join(),
        coordinates: convertToCoordinates(geometry.coordinates),
      };
      if (!('cluster_id' in properties)) {
        return properties.pin
          ? { ...item, kind: 'pin', pin: properties.pin }
          : { ...item, kind: 'cluster', count, expansionZoom: zoom + 1 };
      }

      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const stackedPoints =
        expansionZoom > MAX_MAP_ZOOM
          ? index.getLeaves(properties.cluster_id, MAX_STACKED_PIN_COUNT)
          : [];
      const pinIds = stackedPoints.flatMap((point) => point.properties.pin?.id ?? []);
      return pinIds.length > 0
        ? { ...item, kind: 'stack', count, pinIds }
        : { ...item, kind: 'cluster', count, expansionZoom };
    });
}
