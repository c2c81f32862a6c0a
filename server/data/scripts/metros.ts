import { groupBy } from 'es-toolkit';

import { getCountyCode, type Locality, sortByPopulation, sumPopulation } from './locality';
import { SpatialIndex } from './spatialIndex';
import { readAssignments } from './supplement';

const MIN_CORE_POPULATION = 5_000;
const MAX_RADIUS_KM = 50;
const LARGE_CORE_WEIGHT = 1_000_000;
const COUNTY_POPULATION_SHARE = 0.4;

type CoreWeights = Map<Locality, number>;

function calculateRadiusKm(weight: number): number {
  return Math.min(MAX_RADIUS_KM, 27 * (weight / 1_000_000) ** 0.4);
}

function canBeCore({ kind, population, city, metro }: Locality): boolean {
  return kind === 'town' && population >= MIN_CORE_POPULATION && !city && !metro;
}

/** Visits towns largest first, so that each locality joins the most populous core covering it. */
function assignCores(localities: Locality[]): CoreWeights {
  const index = new SpatialIndex(localities);
  const weights: CoreWeights = new Map();
  for (const core of sortByPopulation(localities)) {
    if (!canBeCore(core)) continue;
    const isUncovered = ({ country, metro }: Locality): boolean =>
      country === core.country && !metro;
    const uncovered = index.findWithin(core, MAX_RADIUS_KM, isUncovered);
    const weight = sumPopulation(uncovered.filter(canBeCore));
    weights.set(core, weight);
    for (const member of index.findWithin(core, calculateRadiusKm(weight), isUncovered)) {
      member.metro = core;
    }
  }
  return weights;
}

function assignUsCounties(localities: Locality[], weights: CoreWeights): void {
  const largeCores = [...weights]
    .filter(([core, weight]) => core.country === 'US' && weight >= LARGE_CORE_WEIGHT)
    .map(([core]) => core);
  const usLocalities = localities.filter(({ country, county }) => country === 'US' && county);
  for (const members of Object.values(groupBy(usLocalities, getCountyCode))) {
    const core = largeCores.find((candidate) => {
      const covered = members.filter(({ metro }) => metro === candidate);
      return sumPopulation(covered) / sumPopulation(members) >= COUNTY_POPULATION_SHARE;
    });
    for (const member of members) member.metro = core ?? member.metro;
  }
}

/** Sets `metro` on every locality that lies in a metropolitan area. Run after `assignCities`. */
export function assignMetros(localities: Locality[]): void {
  assignUsCounties(localities, assignCores(localities));

  for (const { members, city } of readAssignments('metros.tsv', localities)) {
    for (const member of [city, ...members]) member.metro = city;
  }

  // A core that joined another metro takes its members along, and a neighborhood follows its city.
  for (const locality of localities) locality.metro = locality.metro?.metro;
  for (const locality of localities) locality.metro = (locality.city ?? locality).metro;
}
