import fc from 'fast-check';

import { wrapLongitude } from '@/lib/coordinates';

import { calculateDistanceKm, listNearbyCells, NEARBY_RADIUS_KM, selectNearby } from './distance';

const FLATBUSH = { lat: 40.65, lng: -73.95 };

function createDegreesArbitrary(limit: number) {
  return fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
}

test('Port-au-Prince is 1,141 km from Miami', () => {
  const distanceKm = calculateDistanceKm(
    { lat: 18.5392, lng: -72.335 },
    { lat: 25.7743, lng: -80.1937 },
  );

  expect(distanceKm).toBeCloseTo(1141, -1);
});

test('selectNearby keeps the points within 25 km, nearest first', () => {
  const [outside, atEdge, nextDoor] = [0.226, 0.224, 0.001].map((offset) => ({
    ...FLATBUSH,
    lat: FLATBUSH.lat + offset,
  }));

  expect(selectNearby([outside!, atEdge!, nextDoor!], FLATBUSH)).toEqual([nextDoor, atEdge]);
});

test('a circle that crosses a meridian touches two cells', () => {
  expect(listNearbyCells(FLATBUSH)).toEqual(['40:-75', '40:-74']);
});

test('cells wrap at the antimeridian', () => {
  expect(listNearbyCells({ lat: -16.5, lng: 179.95 })).toEqual(['-17:179', '-17:-180']);
});

test('the cells contain every point within the radius', () => {
  const positions = fc.record({
    lat: createDegreesArbitrary(70),
    lng: createDegreesArbitrary(180),
  });
  const offsets = createDegreesArbitrary(0.5);

  fc.assert(
    fc.property(positions, offsets, offsets, (position, latOffset, lngOffset) => {
      const point = { lat: position.lat + latOffset, lng: wrapLongitude(position.lng + lngOffset) };
      fc.pre(calculateDistanceKm(position, point) <= NEARBY_RADIUS_KM);

      expect(listNearbyCells(position)).toContain(
        `${Math.floor(point.lat)}:${Math.floor(point.lng)}`,
      );
    }),
    { seed: 1804, numRuns: 500 },
  );
});

test('near a pole the cells stay within the limit of 12', () => {
  expect(listNearbyCells({ lat: 89.9, lng: 0.2 }).length).toBeLessThanOrEqual(12);
});
