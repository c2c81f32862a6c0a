import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { createLocality, type Locality, type Names, sortByPopulation } from './locality';

export type NameColumn = keyof Names;

/** A row of parents.tsv or metros.tsv: a county or one locality, and the city that it joins. */
export interface Assignment {
  members: Locality[];
  city: Locality;
}

/** Reads a supplement file. A row may omit its trailing empty columns. */
export function readSupplement<Column extends string>(fileName: string): Record<Column, string>[] {
  const content = readFileSync(new URL(`../supplement/${fileName}`, import.meta.url));
  const [columns = [], ...rows] = parse(content, { delimiter: '\t', relaxColumnCountLess: true });
  return rows.map((row) => {
    const entries = columns.map((column, index) => [column, row[index] ?? '']);
    return Object.fromEntries(entries);
  });
}

export function readSupplementLocalities(): Locality[] {
  type Column = 'id' | 'name' | 'country' | 'region' | 'county' | 'lat' | 'lng' | 'population';
  return readSupplement<Column>('localities.tsv').map((row) =>
    createLocality({
      ...row,
      id: Number(row.id),
      lat: Number(row.lat),
      lng: Number(row.lng),
      population: Number(row.population),
    }),
  );
}

export function removeExclusions(localities: Locality[]): Locality[] {
  const excludedIds = new Set(readSupplement<'id'>('exclusions.tsv').map(({ id }) => Number(id)));
  return localities.filter(({ id }) => !excludedIds.has(id));
}

export function parseNames(row: Record<NameColumn, string>, defaults: Names): Names {
  return {
    name: row.name || defaults.name,
    fr: row.fr || defaults.fr,
    ht: row.ht || defaults.ht,
    aliases: [...defaults.aliases, ...row.aliases.split(';').filter(Boolean)],
  };
}

/** Returns the most populous locality called `name`, in `region` when one is given. */
export function getLocality(
  localities: Locality[],
  name: string,
  country: string,
  region?: string,
): Locality {
  const [locality] = sortByPopulation(
    localities
      .filter((candidate) => candidate.name === name && candidate.country === country)
      .filter((candidate) => !region || candidate.region === region),
  );
  if (!locality) throw new Error(`supplement names unknown locality "${name}" in ${country}`);
  return locality;
}

export function applyNameCorrections(localities: Locality[]): void {
  type Column = NameColumn | 'country' | 'region' | 'source_name' | 'corrected_region';
  for (const row of readSupplement<Column>('names.tsv')) {
    const locality = getLocality(localities, row.source_name, row.country, row.region);
    locality.alternateNames.push(row.source_name);
    locality.region = row.corrected_region || locality.region;
    Object.assign(locality, parseNames(row, locality));
  }
}

export function readAssignments(fileName: string, localities: Locality[]): Assignment[] {
  type Column = 'country' | 'region' | 'county' | 'locality' | 'city';
  return readSupplement<Column>(fileName).map((row) => ({
    city: getLocality(localities, row.city, row.country),
    members: row.locality
      ? [getLocality(localities, row.locality, row.country, row.region)]
      : localities.filter(
          ({ country, region, county }) =>
            country === row.country && region === row.region && county === row.county,
        ),
  }));
}
