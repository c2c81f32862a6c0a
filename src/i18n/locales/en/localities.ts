export const localities = {
  title: 'Choose a city',
  searchLabel: 'Search for a city or town',
  searchPlaceholder: 'Jacmel, Brooklyn, Montréal…',
  shortSearchPlaceholder: 'Jacmel…',
  promptTitle: 'Anywhere in the world',
  promptMessage: 'Type the name in Kreyòl, French or English.',
  emptyTitle: 'No place by that name',
  emptyMessage: 'Check the spelling, or choose the nearest town.',
} as const;
