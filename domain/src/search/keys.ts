import type { Listing } from '../items/documents';
import { brandSpellingsOf } from './brands';
import { foldText } from './fold';
import { IMPLIED_WORDS, SYNONYMS } from './vocabulary';

/** Raise it with any change to folding, brands, sizes or vocabulary: a sweep then renews stored keys. */
export const SEARCH_VERSION = 2;

export const MAX_GRAM_LENGTH = 3;

export interface SearchKeys {
  grams: string[];
  version: number;
}

type Searched = Pick<Listing, 'title' | 'brand'>;

/** Keeps a title stuffed with synonyms from multiplying without bound. */
const MAX_RESPELLED_PER_SYNONYM = 12;

function titleSpellingsOf(title: string): string[] {
  const folded = foldText(title);
  const spellings = new Set([folded]);
  for (const group of SYNONYMS) {
    for (const written of group.filter((word) => folded.includes(word))) {
      for (const spelling of [...spellings].slice(0, MAX_RESPELLED_PER_SYNONYM)) {
        for (const word of group) spellings.add(spelling.replaceAll(written, word));
      }
    }
  }
  return [...spellings];
}

const appearsIn = (texts: string[]) => (word: string) => texts.some((text) => text.includes(word));

const listImpliedWords = (titleSpellings: string[]): string[] =>
  Object.entries(IMPLIED_WORDS)
    .filter(([, titleWords]) => titleWords.some(appearsIn(titleSpellings)))
    .flatMap(([impliedWord]) => titleSpellingsOf(impliedWord));

/** Only listings are respelled, never queries, so that any part of a title as written finds it. */
function spellingsOf(listing: Searched): string[] {
  const titleSpellings = titleSpellingsOf(listing.title);
  return [...titleSpellings, ...listImpliedWords(titleSpellings), ...brandSpellingsOf(listing)];
}

export function gramsOf(text: string, length: number): string[] {
  const characters = [...text];
  return characters
    .slice(length - 1)
    .map((_, start) => characters.slice(start, start + length).join(''));
}

export function searchKeysOf(listing: Searched): SearchKeys {
  const spellings = spellingsOf(listing);
  const grams = new Set<string>();
  for (let length = 1; length <= MAX_GRAM_LENGTH; length++) {
    for (const gram of spellings.flatMap((text) => gramsOf(text, length))) grams.add(gram);
  }
  return { grams: [...grams], version: SEARCH_VERSION };
}

/** Every folded word appears in the title or the brand, in any of their spellings. */
export const hasEveryWord = (listing: Searched, words: string[]): boolean =>
  words.every(appearsIn(spellingsOf(listing)));
