export interface Coordinates {
  lat: number;
  lng: number;
}

/** The names that members see and search by. An empty `fr` or `ht` falls back to `name`. */
export interface Names {
  name: string;
  fr: string;
  ht: string;
  aliases: string[];
}

/**
 * A `section` is a part of a town. A `commune` counts its countryside in its population, so it
 * cannot be compared with a `town`. An `unclassified` row has no feature code in its source.
 */
export type LocalityKind = 'town' | 'section' | 'commune' | 'abandoned' | 'unclassified';

export interface Locality extends Coordinates, Names {
  id: number;
  kind: LocalityKind;
  country: string;
  /** GeoNames admin1 code. */
  region: string;
  /** GeoNames admin2 code. */
  county: string;
  population: number;
  timeZone: string;
  /** Uncurated names from the sources, which only the geocoder matches. */
  alternateNames: string[];
  /** The town or borough that contains this neighborhood. */
  city?: Locality;
  metro?: Locality;
}

type RequiredField = 'id' | 'name' | 'country' | 'region' | 'lat' | 'lng';

export function createLocality(
  fields: Pick<Locality, RequiredField> & Partial<Locality>,
): Locality {
  return {
    kind: 'town',
    county: '',
    population: 0,
    timeZone: '',
    fr: '',
    ht: '',
    aliases: [],
    alternateNames: [],
    ...fields,
  };
}

export function listCuratedNames({ name, fr, ht, aliases }: Names): string[] {
  return [name, fr, ht, ...aliases].filter(Boolean);
}

/** Builds the lookup key of a name: the server's `fold_text` result without its spaces. */
export function buildNameKey(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function getRegionCode(locality: Pick<Locality, 'country' | 'region'>): string {
  return `${locality.country}.${locality.region}`;
}

export function getCountyCode(locality: Pick<Locality, 'country' | 'region' | 'county'>): string {
  return `${getRegionCode(locality)}.${locality.county}`;
}

export function sortByPopulation(localities: Locality[]): Locality[] {
  return localities.toSorted((a, b) => b.population - a.population || a.id - b.id);
}

export function sumPopulation(localities: Locality[]): number {
  return localities.reduce((sum, locality) => sum + locality.population, 0);
}
