import type { Schemas } from '@/api';

import { buildUserSummary } from './common';

export function buildReview(overrides: Partial<Schemas['Review']> = {}): Schemas['Review'] {
  return {
    id: 'review-1',
    listingId: 1,
    author: buildUserSummary(),
    stars: 4,
    text: 'Good food, long line.',
    status: 'visible',
    reply: null,
    createdAt: '2026-06-03T15:04:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildReviewSummary(
  overrides: Partial<Schemas['ReviewSummary']> = {},
): Schemas['ReviewSummary'] {
  return {
    ratingAvg: 4.3,
    ratingCount: 3,
    starCounts: [0, 0, 0, 2, 1],
    ownReview: null,
    ...overrides,
  };
}
