import { sumBy } from 'es-toolkit';

import type { Locality } from './locality';
import { readSupplement } from './supplement';

const DEFAULT_TOWN_POPULATION = 500;
const DEFAULT_NEIGHBORHOOD_POPULATION = 10_000;

const diasporaWeights = readSupplement<'country' | 'metro' | 'weight'>('diaspora.tsv');

/** Estimates how likely a member is to mean `locality`. Ten points equal ten times the people. */
export function calculateRank(locality: Locality): number {
  const population =
    locality.population ||
    (locality.city ? DEFAULT_NEIGHBORHOOD_POPULATION : DEFAULT_TOWN_POPULATION);
  const weights = diasporaWeights.filter(
    ({ country, metro }) =>
      country === locality.country && (!metro || metro === locality.metro?.name),
  );
  return Math.round(10 * Math.log10(population)) + sumBy(weights, ({ weight }) => Number(weight));
}
