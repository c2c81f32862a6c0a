/** The deep link that opens a listing in the app. */
export function createListingLink(listingId: number): string {
  return `kotenou://listings/${listingId}`;
}

/** Returns the listing id of a deep link, or null for any other URL. */
export function parseListingLink(url: string): number | null {
  const match = /\/listings\/(\d{1,9})\/?(?:[?#]|$)/.exec(url);
  return match ? Number(match[1]) : null;
}
