const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]+/gi;
const TRAILING_PUNCTUATION = new Set(".,;:!?'’”»…]}");

export interface Link {
  start: number;
  end: number;
  /** The link as it stands in the text. */
  text: string;
  /** The address to open, always http or https. */
  url: string;
}

export interface LinkSegment {
  text: string;
  /** Undefined for the text between links. */
  url?: string;
}

function endsWithUnmatchedParenthesis(text: string): boolean {
  return text.endsWith(')') && text.split(')').length > text.split('(').length;
}

/** Removes the punctuation of the surrounding sentence. */
function trimLink(match: string): string {
  let link = match;
  while (TRAILING_PUNCTUATION.has(link.slice(-1)) || endsWithUnmatchedParenthesis(link)) {
    link = link.slice(0, -1);
  }
  return link;
}

// Keyboards capitalize the first letter of a message, and Android matches schemes by case.
export function normalizeLink(link: string): string {
  if (!/^https?:/i.test(link)) return `https://${link}`;
  return link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function getLinkHost(link: string): string {
  const host = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#:\\]*)/.exec(normalizeLink(link))?.[1] ?? '';
  return host.toLowerCase().replace(/^www\b\.?/, '');
}

export function findLinks(text: string): Link[] {
  return [...text.matchAll(LINK_PATTERN)]
    .map(({ 0: match, index: start }) => {
      const link = trimLink(match);
      return { start, end: start + link.length, text: link, url: normalizeLink(link) };
    })
    .filter((link) => getLinkHost(link.text) !== '');
}

export function splitLinks(text: string): LinkSegment[] {
  const links = findLinks(text);
  const segments = links.flatMap((link, index) => [
    { text: text.slice(links[index - 1]?.end, link.start) },
    { text: link.text, url: link.url },
  ]);
  return [...segments, { text: text.slice(links.at(-1)?.end) }];
}
