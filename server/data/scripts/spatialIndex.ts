import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates, Locality } from './locality';

type Predicate = (locality: Locality) => boolean;

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}

export class SpatialIndex {
  private readonly tree: KDBush;

  constructor(private readonly localities: Locality[]) {
    this.tree = new KDBush(localities.length);
    for (const { lng, lat } of localities) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Returns the localities within `radiusKm` that satisfy `predicate`, nearest first. */
  findWithin(center: Coordinates, radiusKm: number, predicate: Predicate): Locality[] {
    // Given the predicate, `around` would search the whole tree whenever nothing satisfies it.
    return around(this.tree, center.lng, center.lat, Infinity, radiusKm)
      .map((index) => this.getLocality(index))
      .filter(predicate);
  }

  findNearest(center: Coordinates, predicate: Predicate): Locality | undefined {
    const isMatch = (index: number): boolean => predicate(this.getLocality(index));
    const [index] = around(this.tree, center.lng, center.lat, 1, Infinity, isMatch);
    return index === undefined ? undefined : this.getLocality(index);
  }

  private getLocality(index: number): Locality {
    return this.localities[index] as Locality;
  }
}
