import { api, queryClient, type Schemas } from '@/api';
import { listingKeys } from '@/features/listings';
import { clearDraft } from '@/lib/drafts';

import { reviewKeys } from './reviewKeys';

export function getReviewDraftKey(listingId: number): string {
  return `review:${listingId}`;
}

function refreshReviews(): void {
  void queryClient.invalidateQueries({ queryKey: reviewKeys.all });
}

function finishRatingChange(listingId: number): void {
  clearDraft(getReviewDraftKey(listingId));
  refreshReviews();
  void queryClient.invalidateQueries({ queryKey: listingKeys.all });
}

export async function saveReview(listingId: number, body: Schemas['ReviewInput']): Promise<void> {
  await api.put('/listings/{id}/review', { path: { id: listingId }, body });
  finishRatingChange(listingId);
}

export async function deleteReview(listingId: number): Promise<void> {
  await api.delete('/listings/{id}/review', { path: { id: listingId } });
  finishRatingChange(listingId);
}

export async function saveReply(reviewId: string, body: Schemas['ReplyInput']): Promise<void> {
  await api.put('/reviews/{id}/reply', { path: { id: reviewId }, body });
  refreshReviews();
}

export async function deleteReply(reviewId: string): Promise<void> {
  await api.delete('/reviews/{id}/reply', { path: { id: reviewId } });
  refreshReviews();
}
