import Fuse from 'fuse.js';

import type { ListingSummary } from '@/features/listings';
import { foldText } from '@/lib/text';

const MIN_CORRECTED_WORD_LENGTH = 5;
const MAX_TYPO_COUNT = 2;

export interface SearchResult {
  listings: ListingSummary[];
  correctedQuery: string | null;
}

export interface SearchIndex {
  /** The listings in which every word of `text` starts a word, name matches first. */
  searchListings: (text: string) => SearchResult;
  /** As `searchListings`, after replacing each word that matches nothing with a similar one. */
  searchWithCorrection: (text: string) => SearchResult;
}

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** A space precedes each word, so that a pattern with a leading space matches only word starts. */
function createWordList(...texts: (string | null)[]): string {
  return ` ${splitWords(texts.join(' ')).join(' ')}`;
}

export function createSearchIndex(listings: readonly ListingSummary[]): SearchIndex {
  const documents = listings.map((listing) => {
    const { name, aliases, neighborhood, city, region, metro } = listing;
    return {
      listing,
      name: createWordList(name),
      terms: createWordList(name, aliases, neighborhood, city, region, metro),
    };
  });
  const fuse = new Fuse(documents, {
    keys: ['terms'],
    threshold: 0,
    ignoreLocation: true,
    shouldSort: false,
  });

  function findListings(words: string[]): ListingSummary[] {
    if (words.length === 0) return [];
    const patterns = words.map((word) => ` ${word}`);
    return fuse
      .search({ $and: patterns.map((pattern) => ({ terms: pattern })) })
      .map(({ item }) => ({
        ...item,
        nameMatchCount: patterns.filter((pattern) => item.name.includes(pattern)).length,
      }))
      .sort((first, second) => second.nameMatchCount - first.nameMatchCount)
      .map(({ listing }) => listing);
  }

  function correctWord(word: string): string {
    if (word.length < MIN_CORRECTED_WORD_LENGTH || findListings([word]).length > 0) return word;
    const candidates = documents
      .flatMap(({ terms }) => terms.split(' '))
      .filter((term) => term[0] === word[0] && Math.abs(term.length - word.length) <= 1);
    const vocabulary = new Fuse([...new Set(candidates)], {
      threshold: MAX_TYPO_COUNT / word.length,
      ignoreLocation: true,
    });
    const similarWords = vocabulary.search(word).map(({ item }) => item);
    // Two swapped letters are one typo, but Fuse counts them as two.
    const reorderedWord = similarWords.find((other) => sortLetters(other) === sortLetters(word));
    return reorderedWord ?? similarWords[0] ?? word;
  }

  return {
    searchListings: (text) => ({ listings: findListings(splitWords(text)), correctedQuery: null }),
    searchWithCorrection: (text) => {
      const typedWords = splitWords(text);
      const words = typedWords.map(correctWord);
      const matches = findListings(words);
      const isCorrected = matches.length > 0 && words.join() !== typedWords.join();
      return { listings: matches, correctedQuery: isCorrected ? words.join(' ') : null };
    },
  };
}
