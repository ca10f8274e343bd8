import type { Listing } from '../items/documents';
import { BRAND_WORDS, brandSpellingsOf } from './brands';
import { foldText } from './fold';
import { GARMENT_WORDS, SYNONYMS } from './vocabulary';

/** Raise it with any change to folding, brands, sizes or vocabulary: a sweep then renews stored keys. */
export const SEARCH_VERSION = 1;

export const MAX_GRAM_LENGTH = 3;

/** Firestore takes one gram a query. These let it match a brand and a garment beside that gram. */
export const SEARCH_FACETS = { brand: BRAND_WORDS, garment: GARMENT_WORDS };
export type SearchFacet = keyof typeof SEARCH_FACETS;

/** A facet's value when the text names more than one of its entries. */
export const SEVERAL_NAMED = '*';

export interface SearchKeys extends Record<SearchFacet, string | null> {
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

/** Only listings are respelled, never queries, so that any part of a title as written finds it. */
const spellingsOf = (listing: Searched): string[] => [
  ...titleSpellingsOf(listing.title),
  ...brandSpellingsOf(listing),
];

const appearsIn = (texts: string[]) => (word: string) => texts.some((text) => text.includes(word));

export function gramsOf(text: string, length: number): string[] {
  const characters = [...text];
  return characters
    .slice(length - 1)
    .map((_, start) => characters.slice(start, start + length).join(''));
}

/** The entry of a facet that folded texts name, if any. */
export function namedIn(texts: string[], facet: SearchFacet): string | null {
  const [first = null, second] = Object.entries(SEARCH_FACETS[facet])
    .filter(([, words]) => words.some(appearsIn(texts)))
    .map(([entry]) => entry);
  return second ? SEVERAL_NAMED : first;
}

export function searchKeysOf(listing: Searched): SearchKeys {
  const spellings = spellingsOf(listing);
  const grams = new Set<string>();
  for (let length = 1; length <= MAX_GRAM_LENGTH; length++) {
    for (const gram of spellings.flatMap((text) => gramsOf(text, length))) grams.add(gram);
  }
  return {
    grams: [...grams],
    brand: namedIn(spellings, 'brand'),
    garment: namedIn(spellings, 'garment'),
    version: SEARCH_VERSION,
  };
}

/** Every folded word appears in the title or the brand, in any of their spellings. */
export const hasEveryWord = (listing: Searched, words: string[]): boolean =>
  words.every(appearsIn(spellingsOf(listing)));
