import type { Schemas } from '@/api';

export type Category = Schemas['Category'];
export type Hours = Schemas['Hours'];
export type Listing = Schemas['Listing'];
/** The fields of a listing that lists carry. */
export type ListingSummary = Schemas['ListingCard'];

export function isWholeListing(listing: ListingSummary): listing is Listing {
  return 'owner' in listing;
}
