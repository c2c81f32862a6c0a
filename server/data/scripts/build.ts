import { writeFileSync } from 'node:fs';
import { constants, gzipSync } from 'node:zlib';

import { buildAreas } from './areas';
import { assertUniqueIds, mergeLocalities } from './merge';
import { assignMetros } from './metros';
import { assignCities } from './neighborhoods';
import {
  readGeoNamesLocalities,
  readSimpleMapsHaitianLocalities,
  readUnclassifiedLocalities,
} from './sources';
import { applyNameCorrections, readSupplementLocalities, removeExclusions } from './supplement';
import { serializeGazetteer } from './tables';

const OUTPUT_FILE = new URL('../gazetteer.tsv.gz', import.meta.url);

// When two sources describe one locality, the earlier source wins.
const sources = [
  readGeoNamesLocalities(),
  readUnclassifiedLocalities(),
  readSimpleMapsHaitianLocalities(),
  readSupplementLocalities(),
];
const localities = removeExclusions(sources.reduce(mergeLocalities));

assertUniqueIds(localities);
applyNameCorrections(localities);
assignCities(localities);
assignMetros(localities);

const content = serializeGazetteer(localities, buildAreas(localities));
const compressed = gzipSync(content, { level: constants.Z_BEST_COMPRESSION });
writeFileSync(OUTPUT_FILE, compressed);
console.log(`Wrote ${localities.length} localities in ${compressed.length} bytes.`);
