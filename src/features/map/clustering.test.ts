import type { Bounds } from '@/lib/coordinates';

import { fitCamera, STREET_ZOOM } from './camera';
import { createClusterIndex } from './clustering';

const WORLD: Bounds = [-180, -90, 180, 90];
const FLATBUSH = { id: 1, lat: 40.65, lng: -73.95 };
const CANARSIE = { id: 2, lat: 40.64, lng: -73.9 };

test('close pins form a cluster when zoomed out', () => {
  expect(createClusterIndex([FLATBUSH, CANARSIE], [])(WORLD, 5)).toMatchObject([
    { kind: 'cluster', count: 2 },
  ]);
});

test('close pins are separate when zoomed in', () => {
  expect(createClusterIndex([FLATBUSH, CANARSIE], [])(WORLD, 12.5)).toMatchObject([
    { kind: 'pin' },
    { kind: 'pin' },
  ]);
});

test('pins at one position form a stack that lists their ids', () => {
  expect(createClusterIndex([FLATBUSH, { ...FLATBUSH, id: 3 }], [])(WORLD, 12)).toMatchObject([
    { kind: 'stack', pinIds: expect.arrayContaining([1, 3]) },
  ]);
});

test('a cluster of server groups sums their counts', () => {
  const groups = [
    { ...FLATBUSH, count: 400 },
    { ...CANARSIE, count: 250 },
  ];

  expect(createClusterIndex([], groups)(WORLD, 5)).toMatchObject([{ kind: 'cluster', count: 650 }]);
});

test('the camera for one pin stops at street zoom', () => {
  expect(fitCamera([FLATBUSH], { width: 390, height: 500 })).toEqual({
    center: { lat: expect.closeTo(FLATBUSH.lat), lng: expect.closeTo(FLATBUSH.lng) },
    zoom: STREET_ZOOM,
  });
});
