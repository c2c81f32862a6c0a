/** Trims and composes (NFC) text, as the server does before it measures or stores it. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts the code points of the normalized text, which is what every length limit means. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Removes accents, case, hyphens and extra spaces, for comparing text as people type it. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/’/g, "'")
    .replace(/[\s\u2010-\u2015-]+/g, ' ')
    .trim();
}
