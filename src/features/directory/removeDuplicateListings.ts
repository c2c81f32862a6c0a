import type { ListingSummary } from '@/features/listings';

/** Keeps the first occurrence of each listing. */
export function removeDuplicateListings(listings: readonly ListingSummary[]): ListingSummary[] {
  const listingsById = new Map<number, ListingSummary>();
  for (const listing of listings) {
    if (!listingsById.has(listing.id)) listingsById.set(listing.id, listing);
  }
  return [...listingsById.values()];
}
