import { useFavorites } from '@/features/favorites';
import { findCachedSummary, type Listing, type ListingSummary } from '@/features/listings';

/** The best copy of a listing on the device, which shows at once and offline. */
export function useAvailableListing(
  listingId: number,
  loadedListing: Listing | undefined,
): ListingSummary | undefined {
  const favorite = useFavorites().favorites.find(({ id }) => id === listingId);
  if (loadedListing && loadedListing.version >= (favorite?.version ?? 0)) return loadedListing;
  return favorite ?? findCachedSummary(listingId);
}
