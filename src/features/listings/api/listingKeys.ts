export const listingKeys = {
  /** The prefix of every query that holds listing data. */
  all: ['listings'] as const,
  /** The prefix of every paged query whose items are listing summaries. */
  lists: ['listings', 'list'] as const,
  own: ['listings', 'own'] as const,
  detail: (listingId: number) => ['listings', 'detail', listingId] as const,
};
