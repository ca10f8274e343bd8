import type { Item } from '../items/documents';
import {
  gramsOf,
  MAX_GRAM_LENGTH,
  namedIn,
  SEARCH_FACETS,
  SEVERAL_NAMED,
  type SearchFacet,
} from './keys';

/** What to ask Firestore for. Every listing that has all the words passes it, and few others do. */
export interface SearchPlan {
  gram: string;
  /** The stored values that can match. An empty list leaves the facet open. */
  facets: Record<SearchFacet, string[]>;
}

const FACET_WORDS = new Set(
  Object.values(SEARCH_FACETS).flatMap((facet) => Object.values(facet).flat()),
);

const COMMONEST_FIRST = 'eanirtosl0cdmuhgkpb19v5y2f8w3476jzxq';

/** Roughly the bits that a character tells: a Hangul syllable far more than a Latin letter. */
function rarityOfCharacter(character: string): number {
  const rank = COMMONEST_FIRST.indexOf(character);
  return rank === -1 ? 8 : 3 + rank / 9;
}

const rarityOf = (gram: string): number =>
  [...gram].reduce((sum, character) => sum + rarityOfCharacter(character), 0);

/** The middle comes first: where two words are glued, it is the gram that spans both. */
function longestGramsOf(word: string): string[] {
  const grams = gramsOf(word, Math.min([...word].length, MAX_GRAM_LENGTH));
  const middle = Math.floor(grams.length / 2);
  return [...grams.slice(middle), ...grams.slice(0, middle)];
}

function valuesFor(words: string[], facet: SearchFacet): string[] {
  const named = namedIn(words, facet);
  return named ? [...new Set([named, SEVERAL_NAMED])] : [];
}

/** Takes one or more folded words, and spends the gram on one that no facet covers. */
export function planSearch(words: string[]): SearchPlan {
  const uncovered = words.filter((word) => !FACET_WORDS.has(word));
  const gram = (uncovered.length > 0 ? uncovered : words)
    .flatMap(longestGramsOf)
    .reduce((rarest, next) => (rarityOf(next) > rarityOf(rarest) ? next : rarest));
  return {
    gram,
    facets: { brand: valuesFor(words, 'brand'), garment: valuesFor(words, 'garment') },
  };
}

/**
 * Switches the plan to the gram of `words` that the fewest of the examined listings contain.
 * `planSearch` can only guess at rarity, and a batch that did not fill the page is a real sample.
 */
export function refinePlan(
  plan: SearchPlan,
  words: string[],
  examined: Pick<Item, 'search'>[],
): SearchPlan {
  const countListings = (gram: string) =>
    examined.filter(({ search }) => search?.grams.includes(gram)).length;
  const gram = words
    .flatMap(longestGramsOf)
    .reduce(
      (rarest, next) => (countListings(next) < countListings(rarest) ? next : rarest),
      plan.gram,
    );
  return { ...plan, gram };
}
