import { api, isNotFoundError, queryClient, reloadCurrentUser, updateCursorItems } from '@/api';
import { listingKeys, type Listing } from '@/features/listings';

import { createListingPatch } from '../listingChanges';
import type { ListingInput } from '../listingForm';

function refreshDependentData(): void {
  void queryClient.invalidateQueries({ queryKey: listingKeys.all });
  // The owner icon depends on having an active listing. After a failure, the next reload has it.
  reloadCurrentUser().catch(() => undefined);
}

/** Updates `listing`, or creates a listing when it is absent. */
export async function saveListing(
  listing: Listing | undefined,
  input: ListingInput,
): Promise<Listing> {
  const savedListing = listing
    ? await api.patch('/listings/{id}', {
        path: { id: listing.id },
        body: createListingPatch(listing, input),
      })
    : await api.post('/listings', { body: input });

  queryClient.setQueryData(listingKeys.detail(savedListing.id), savedListing);
  updateCursorItems<Listing>(listingKeys.own, (items, pageIndex) => {
    if (listing) return items.map((item) => (item.id === listing.id ? savedListing : item));
    const otherItems = items.filter((item) => item.id !== savedListing.id);
    return pageIndex === 0 ? [savedListing, ...otherItems] : otherItems;
  });
  refreshDependentData();
  return savedListing;
}

export async function deleteListing(listingId: number): Promise<void> {
  try {
    await api.delete('/listings/{id}', { path: { id: listingId } });
  } catch (error) {
    // A retry after a lost response finds the listing already deleted.
    if (!isNotFoundError(error)) throw error;
  }
  updateCursorItems<Listing>(listingKeys.own, (items) =>
    items.filter((item) => item.id !== listingId),
  );
  refreshDependentData();
}
