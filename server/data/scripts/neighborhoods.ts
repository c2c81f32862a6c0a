import { minBy } from 'es-toolkit';

import { getRegionCode, type Locality } from './locality';
import { calculateDistanceKm, SpatialIndex } from './spatialIndex';
import { readAssignments } from './supplement';

const MAX_CITY_RADIUS_KM = 20;
const MIN_CITY_POPULATION = 5_000;
/** An unclassified row may be a town of its own, so only a large city can contain it. */
const MIN_CITY_POPULATION_FOR_UNCLASSIFIED = 200_000;

/** Returns the distance from `city` as a fraction of the radius that its population suggests. */
function calculateRelativeDistance(locality: Locality, city: Locality): number {
  const radiusKm = Math.min(MAX_CITY_RADIUS_KM, 17 * (city.population / 1_000_000) ** 0.4);
  return calculateDistanceKm(locality, city) / radiusKm;
}

function canContain(city: Locality, locality: Locality): boolean {
  return (
    (locality.kind === 'section' || city.population >= MIN_CITY_POPULATION_FOR_UNCLASSIFIED) &&
    city.population > locality.population &&
    getRegionCode(city) === getRegionCode(locality) &&
    (city.county === locality.county || !locality.county) &&
    calculateRelativeDistance(locality, city) <= 1
  );
}

/** Sets `city` on every locality that is a neighborhood. */
export function assignCities(localities: Locality[]): void {
  const cities = new SpatialIndex(
    localities.filter(
      ({ kind, population }) => kind === 'town' && population >= MIN_CITY_POPULATION,
    ),
  );
  for (const locality of localities) {
    if (locality.kind !== 'section' && locality.kind !== 'unclassified') continue;
    const candidates = cities.findWithin(locality, MAX_CITY_RADIUS_KM, (city) =>
      canContain(city, locality),
    );
    locality.city = minBy(candidates, (city) => calculateRelativeDistance(locality, city));
  }

  for (const { members, city } of readAssignments('parents.tsv', localities)) {
    for (const member of members) member.city = member === city ? undefined : city;
  }

  // A correction can turn a derived city into a neighborhood, whose own neighborhoods follow it.
  for (const locality of localities) locality.city = locality.city?.city ?? locality.city;
}
