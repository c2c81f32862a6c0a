import { convertToRadians, type Coordinates } from '@/lib/coordinates';
import { MAP_TILE_SIZE, type MapCamera } from '@/services/map';

export const STREET_ZOOM = 14;
export const NEIGHBORHOOD_ZOOM = 12;

/** Keeps the outermost markers clear of the zoom buttons. */
const FIT_PADDING = 84;
const HAITI_CAMERA: MapCamera = { center: { lat: 19, lng: -72.8 }, zoom: 6 };

/** The Web Mercator ordinate as a fraction of the world's width, 0 at the equator. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

function getRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** The closest camera that shows all `points` on a map of `size`. Without points it shows Haiti. */
export function fitCamera(
  points: readonly Coordinates[],
  size: { width: number; height: number },
): MapCamera {
  if (points.length === 0) return HAITI_CAMERA;
  const x = getRange(points.map(({ lng }) => lng / 360));
  const y = getRange(points.map(({ lat }) => projectLatitude(lat)));
  const worldWidth = Math.min(
    (size.width - 2 * FIT_PADDING) / x.span,
    (size.height - 2 * FIT_PADDING) / y.span,
  );
  return {
    center: { lat: unprojectLatitude(y.middle), lng: x.middle * 360 },
    zoom: Math.min(Math.log2(Math.max(worldWidth / MAP_TILE_SIZE, 1)), STREET_ZOOM),
  };
}

/** The camera that shows `point` at `offset` points above the map's center. */
export function createOffsetCamera(point: Coordinates, zoom: number, offset: number): MapCamera {
  const y = projectLatitude(point.lat) - offset / (MAP_TILE_SIZE * 2 ** zoom);
  return { center: { lat: unprojectLatitude(y), lng: point.lng }, zoom };
}
