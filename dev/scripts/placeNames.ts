import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const PLACE_NAMES_PATH = 'src/i18n/placeNames.json';

const GAZETTEER_PATH = 'server/data/gazetteer.tsv.gz';

interface Translations {
  fr: string;
  ht: string;
}

function readTable(gazetteer: Buffer, tableName: string): string[][] {
  for (let offset = 0; offset < gazetteer.length;) {
    const rowsOffset = gazetteer.indexOf('\n', offset) + 1;
    const [name, byteCount] = gazetteer.toString('utf8', offset, rowsOffset).split('\t');
    offset = rowsOffset + Number(byteCount);
    if (name !== tableName) continue;
    const lines = gazetteer.toString('utf8', rowsOffset, offset).split('\n');
    return lines.map((line) => line.split('\t'));
  }
  throw new Error(`${GAZETTEER_PATH} has no table "${tableName}".`);
}

/** The gazetteer's translated regions and localities, by `countryCode:name`. */
export function readPlaceNames(): Record<string, Translations> {
  const gazetteer = gunzipSync(readFileSync(GAZETTEER_PATH));
  const regions = readTable(gazetteer, 'areas').filter(([code]) => code?.includes('.'));
  // These columns match those of a region: region code, name, French and Kreyòl.
  const localities = readTable(gazetteer, 'localities').map((row) => [row[3], ...row.slice(7)]);

  const placeNames: Record<string, Translations> = {};
  for (const [regionCode = '', name = '', fr, ht] of [...regions, ...localities]) {
    if (!fr && !ht) continue;
    placeNames[`${regionCode.slice(0, 2)}:${name}`] = { fr: fr || name, ht: ht || fr || name };
  }
  return placeNames;
}
