import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { PLACE_NAMES_PATH, readPlaceNames } from '../dev/scripts/placeNames';

test(`${PLACE_NAMES_PATH} matches the gazetteer`, () => {
  const placeNames = JSON.parse(readFileSync(PLACE_NAMES_PATH, 'utf8'));

  assert.deepEqual(placeNames, readPlaceNames(), 'Run "npm run generate:places".');
});
