import type { Locality, Names } from './locality';
import { readRegions } from './sources';
import { type NameColumn, parseNames, readSupplement } from './supplement';

/** Country names by ISO code ("HT") and region names by GeoNames code ("HT.11"). */
export type Areas = Map<string, Names>;

function getCountryName(country: string, language: string): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country;
}

export function buildAreas(localities: Locality[]): Areas {
  const areas: Areas = new Map();
  for (const country of new Set(localities.map((locality) => locality.country))) {
    const name = getCountryName(country, 'en');
    areas.set(country, { name, fr: getCountryName(country, 'fr'), ht: '', aliases: [] });
  }
  for (const { code, name } of readRegions()) {
    // The GeoNames code of a US state is its postal abbreviation.
    const aliases = code.startsWith('US.') ? [code.replace('US.', '')] : [];
    areas.set(code, { name, fr: '', ht: '', aliases });
  }
  for (const row of readSupplement<NameColumn | 'code'>('areas.tsv')) {
    const defaults = areas.get(row.code);
    if (!defaults) throw new Error(`areas.tsv names unknown code "${row.code}"`);
    areas.set(row.code, parseNames(row, defaults));
  }
  return areas;
}
