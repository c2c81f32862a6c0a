/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** Converts a GeoJSON position, whose longitude comes first. */
export function convertToCoordinates([lng = 0, lat = 0]: readonly number[]): Coordinates {
  return { lat, lng };
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}
