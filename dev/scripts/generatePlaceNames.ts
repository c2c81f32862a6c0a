// The app translates place names itself, so that cached cards follow a language change offline.
import { writeFileSync } from 'node:fs';

import { PLACE_NAMES_PATH, readPlaceNames } from './placeNames';

writeFileSync(PLACE_NAMES_PATH, JSON.stringify(readPlaceNames()));
