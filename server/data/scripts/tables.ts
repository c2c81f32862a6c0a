import { groupBy } from 'es-toolkit';

import type { Areas } from './areas';
import {
  buildNameKey,
  type Coordinates,
  getRegionCode,
  listCuratedNames,
  type Locality,
  type Names,
  sortByPopulation,
} from './locality';
import { calculateRank } from './ranking';
import { readPostalCodes } from './sources';
import { SpatialIndex } from './spatialIndex';

type Row = (string | number | undefined)[];
type NameRow = [key: string, rank: number, localityId: number];

const MIN_PROMINENT_RANK = 55;
const ALTERNATE_NAME_PENALTY = 20;
const CITIES_PER_AREA = 5;
const POSTAL_LOCALITY_RADIUS_KM = 40;

function formatCoordinates({ lat, lng }: Coordinates): Row {
  return [lat.toFixed(3), lng.toFixed(3)];
}

function formatNames({ name, fr, ht, aliases }: Names): Row {
  return [name, fr, ht, ...aliases];
}

function buildNameKeys(names: string[]): string[] {
  return [...new Set(names.map(buildNameKey))].filter(Boolean);
}

function buildLocalityRow(locality: Locality): Row {
  return [
    locality.id,
    ...formatCoordinates(locality),
    getRegionCode(locality),
    locality.timeZone,
    locality.city?.id,
    locality.metro?.id,
    ...formatNames(locality),
  ];
}

function buildNameRows(locality: Locality): NameRow[] {
  const rank = calculateRank(locality);
  const curatedKeys = buildNameKeys(listCuratedNames(locality));
  // The first alternate name is the ASCII spelling, which even a minor locality keeps.
  const alternateNames = locality.alternateNames.slice(
    0,
    rank >= MIN_PROMINENT_RANK ? Infinity : 1,
  );
  const alternateKeys = buildNameKeys(alternateNames).filter((key) => !curatedKeys.includes(key));
  const alternateRank = Math.max(0, rank - ALTERNATE_NAME_PENALTY);
  return [
    ...curatedKeys.map((key): NameRow => [key, rank, locality.id]),
    ...alternateKeys.map((key): NameRow => [key, alternateRank, locality.id]),
  ];
}

/** Lists a neighborhood under its city and its metro: an owner in Brooklyn may choose New York. */
function buildNeighborhoodRows(locality: Locality): Row[] {
  if (!locality.city) return [];
  const parents = new Set([locality.city, locality.metro ?? locality.city]);
  return [...parents].map((parent) => [parent.id, ...formatCoordinates(locality), locality.id]);
}

function buildAreaCityRows(localities: Locality[]): Row[] {
  const cities = sortByPopulation(localities.filter(({ city }) => !city));
  const groups = {
    ...groupBy(cities, ({ country }) => country),
    ...groupBy(cities, getRegionCode),
  };
  return Object.entries(groups).map(([code, members]) => [
    code,
    ...members.slice(0, CITIES_PER_AREA).map(({ id }) => id),
  ]);
}

function buildPostalRows(localities: Locality[]): Row[] {
  const index = new SpatialIndex(localities.filter(({ country }) => country === 'US'));
  return readPostalCodes().flatMap((postalCode) => {
    const nearby = index.findWithin(
      postalCode,
      POSTAL_LOCALITY_RADIUS_KM,
      ({ region }) => region === postalCode.region,
    );
    const locality = nearby.find(({ name }) => name === postalCode.localityName) ?? nearby[0];
    return locality ? [[postalCode.code, ...formatCoordinates(postalCode), locality.id]] : [];
  });
}

/** Sorts rows by their UTF-8 bytes, the order that the server's binary search assumes. */
function serializeTable(name: string, rows: Row[]): string {
  const lines = rows.map((row) => Buffer.from(`${row.join('\t').trimEnd()}\n`));
  const body = Buffer.concat(lines.sort(Buffer.compare));
  return `${name}\t${body.length}\n${body.toString()}`;
}

/** Serializes the gazetteer in the format that docs/gazetteer.md describes. */
export function serializeGazetteer(localities: Locality[], areas: Areas): string {
  const nameRows = localities.flatMap(buildNameRows);
  const tables: Record<string, Row[]> = {
    localities: localities.map(buildLocalityRow),
    prominent_names: nameRows.filter(([, rank]) => rank >= MIN_PROMINENT_RANK),
    minor_names: nameRows.filter(([, rank]) => rank < MIN_PROMINENT_RANK),
    neighborhoods: localities.flatMap(buildNeighborhoodRows),
    areas: [...areas].map(([code, names]) => [code, ...formatNames(names)]),
    area_names: [...areas].flatMap(([code, names]) => {
      const countryCodes = code.includes('.') ? [] : [code];
      return buildNameKeys([...listCuratedNames(names), ...countryCodes]).map((key) => [key, code]);
    }),
    area_cities: buildAreaCityRows(localities),
    postal_codes: buildPostalRows(localities),
  };
  return Object.entries(tables)
    .map(([name, rows]) => serializeTable(name, rows))
    .join('');
}
