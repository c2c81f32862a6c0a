import { convertToRadians, wrapLongitude, type Coordinates } from '@/lib/coordinates';

export const NEARBY_RADIUS_KM = 25;

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;
/** Keeps a request within the server's 12 cells. It cuts the circle only beyond 84° of latitude. */
const MAX_LONGITUDE_RADIUS = 2.5;

/** The haversine distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** The points within `NEARBY_RADIUS_KM` of `position`, nearest first. */
export function selectNearby<Point extends Coordinates>(
  points: readonly Point[],
  position: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceKm: calculateDistanceKm(position, point) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);
}

function listWholeDegrees(center: number, radius: number): number[] {
  const first = Math.floor(center - radius);
  return Array.from(
    { length: Math.floor(center + radius) - first + 1 },
    (_, index) => first + index,
  );
}

/** The whole-degree cells, as "lat:lng", that requests carry instead of the position. */
export function listNearbyCells({ lat, lng }: Coordinates): string[] {
  const latitudeRadius = NEARBY_RADIUS_KM / KM_PER_DEGREE;
  const longitudeRadius = Math.min(
    latitudeRadius / Math.cos(convertToRadians(lat)),
    MAX_LONGITUDE_RADIUS,
  );
  return listWholeDegrees(lat, latitudeRadius)
    .filter((south) => Math.abs(south) <= 90)
    .flatMap((south) =>
      listWholeDegrees(lng, longitudeRadius).map((west) => `${south}:${wrapLongitude(west)}`),
    );
}
