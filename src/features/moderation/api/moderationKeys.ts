import type { QueryKey } from '@tanstack/react-query';

export const moderationKeys = {
  counts: ['moderation', 'counts'],
  reports: ['moderation', 'reports'],
  listings: ['moderation', 'listings'],
  verificationRequests: ['moderation', 'verificationRequests'],
  hiddenItems: ['moderation', 'hiddenItems'],
  suspendedUsers: ['moderation', 'suspendedUsers'],
  actions: ['moderation', 'actions'],
  preview: (listingId: number): QueryKey => ['moderation', 'preview', listingId],
};
