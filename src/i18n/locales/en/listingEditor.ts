export const listingEditor = {} as const;
