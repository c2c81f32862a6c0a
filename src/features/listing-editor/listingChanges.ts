import type { Listing } from '@/features/listings';
import { normalizeText } from '@/lib/text';

import {
  createFormValues,
  listingFormSchema,
  type ListingFormValues,
  type ListingInput,
} from './listingForm';

export type ChangeWarning = 'returnsToReview' | 'losesVerification';

/** The consequences of saving `listing` with this name and affiliation. */
export function getChangeWarnings(
  listing: Listing | undefined,
  { name, affiliation }: Pick<ListingFormValues, 'name' | 'affiliation'>,
): ChangeWarning[] {
  if (!listing) return [];
  const isRenamed = normalizeText(name) !== listing.name;
  const needsApproval = isRenamed || affiliation !== listing.affiliation;
  const warnings: ChangeWarning[] = [];
  if (needsApproval && listing.status === 'active') warnings.push('returnsToReview');
  if (isRenamed && listing.verified) warnings.push('losesVerification');
  return warnings;
}

/** Only the edited fields, so that a form opened from a cached listing reverts nothing newer. */
export function createListingPatch(listing: Listing, input: ListingInput): Partial<ListingInput> {
  const originalInput: Record<string, unknown> = {
    ...listingFormSchema.safeParse(createFormValues(listing)).data,
    photoIds: listing.photos.map((photo) => photo.id),
  };
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(originalInput[field]),
    ),
  );
}
