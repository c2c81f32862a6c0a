export const favorites = {
  title: 'Favorites',
  count_one: '{{count}} business, available offline',
  count_other: '{{count}} businesses, available offline',
  save: 'Save {{name}}',
  unsave: 'Remove {{name}} from favorites',
  removed: 'Removed from favorites',
  emptyTitle: 'No favorites yet',
  emptyMessage: 'Tap the heart on a business to keep it here, even offline.',
  browse: 'Browse the directory',
} as const;
