import { createHash } from 'node:crypto';

import { buildNameKey, getCountyCode, type Locality } from './locality';
import { calculateDistanceKm, SpatialIndex } from './spatialIndex';

const SAME_NAME_RADIUS_KM = 12;
const SAME_POINT_RADIUS_KM = 0.05;

// GeoNames and supplement ids are below this range, and SimpleMaps ids are above it.
const DERIVED_ID_START = 100_000_000;
const DERIVED_ID_COUNT = 1_000_000_000;

/** Derives an id from the row's own content, so that other rows never change it. */
function deriveId(locality: Locality): number {
  const { name, lat, lng } = locality;
  const identity = [getCountyCode(locality), name, lat.toFixed(3), lng.toFixed(3)].join('|');
  const hash = createHash('sha256').update(identity).digest().readUInt32BE();
  return DERIVED_ID_START + (hash % DERIVED_ID_COUNT);
}

function findDuplicate(index: SpatialIndex, addition: Locality): Locality | undefined {
  const nearby = index.findWithin(
    addition,
    SAME_NAME_RADIUS_KM,
    ({ country }) => country === addition.country,
  );
  const key = buildNameKey(addition.name);
  return (
    nearby.find(({ name }) => name === addition.name) ??
    nearby.find(
      (locality) =>
        calculateDistanceKm(locality, addition) < SAME_POINT_RADIUS_KM ||
        [locality.name, ...locality.alternateNames].some((name) => buildNameKey(name) === key),
    )
  );
}

function findTimeZone(index: SpatialIndex, addition: Locality): string {
  const nearest =
    index.findNearest(addition, ({ country }) => country === addition.country) ??
    index.findNearest(addition, () => true);
  if (!nearest) throw new Error(`no time zone found for ${addition.name}`);
  return nearest.timeZone;
}

/** Appends the `additions` that `localities` lacks, each with an id and a time zone. */
export function mergeLocalities(localities: Locality[], additions: Locality[]): Locality[] {
  const index = new SpatialIndex(localities);
  const merged = [...localities];
  for (const addition of additions) {
    const duplicate = findDuplicate(index, addition);
    if (duplicate) {
      duplicate.alternateNames.push(addition.name);
    } else {
      const id = addition.id || deriveId(addition);
      merged.push({ ...addition, id, timeZone: findTimeZone(index, addition) });
    }
  }
  return merged;
}

export function assertUniqueIds(localities: Locality[]): void {
  const nameById = new Map<number, string>();
  for (const { id, name } of localities) {
    if (nameById.has(id)) throw new Error(`id ${id} belongs to ${nameById.get(id)} and ${name}`);
    nameById.set(id, name);
  }
}
