import { api, queryClient, updateCursorItems, type Schemas } from '@/api';
import { listingKeys } from '@/features/listings';
import { clearDraft } from '@/lib/drafts';

import { reviewKeys } from './reviewKeys';

type Review = Schemas['Review'];

export function getReviewDraftKey(listingId: number): string {
  return `review:${listingId}`;
}

/**
 * Edits the review in the cached lists, or removes it when `changes` is null. The refetch alone
 * would be late, or fail, on a poor connection.
 */
function updateCachedReview(reviewId: string, changes: Partial<Review> | null): void {
  updateCursorItems<Review>(reviewKeys.all, (reviews) =>
    changes
      ? reviews.map((review) => (review.id === reviewId ? { ...review, ...changes } : review))
      : reviews.filter((review) => review.id !== reviewId),
  );
  void queryClient.invalidateQueries({ queryKey: reviewKeys.all });
}

function setOwnReview(listingId: number, ownReview: Review | null): void {
  clearDraft(getReviewDraftKey(listingId));
  queryClient.setQueryData<Schemas['ReviewSummary']>(
    reviewKeys.summary(listingId),
    (summary) => summary && { ...summary, ownReview },
  );
  void queryClient.invalidateQueries({ queryKey: listingKeys.all });
}

export async function saveReview(listingId: number, body: Schemas['ReviewInput']): Promise<void> {
  const review = await api.put('/listings/{id}/review', { path: { id: listingId }, body });
  setOwnReview(listingId, review);
  updateCachedReview(review.id, review);
}

export async function deleteReview({ id, listingId }: Review): Promise<void> {
  await api.delete('/listings/{id}/review', { path: { id: listingId } });
  setOwnReview(listingId, null);
  updateCachedReview(id, null);
}

export async function saveReply(reviewId: string, body: Schemas['ReplyInput']): Promise<void> {
  const { reply } = await api.put('/reviews/{id}/reply', { path: { id: reviewId }, body });
  updateCachedReview(reviewId, { reply });
}

export async function deleteReply(reviewId: string): Promise<void> {
  await api.delete('/reviews/{id}/reply', { path: { id: reviewId } });
  updateCachedReview(reviewId, { reply: null });
}
