/** Returns the first letters of the first and last words: "Rose Saint-Fleur" gives "RS". */
export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.normalize('NFC').trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
