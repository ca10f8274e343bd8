import { gramsOf, MAX_GRAM_LENGTH } from './keys';

/** Each gram is one more index for Firestore to merge, and further ones exclude few items. */
const MAX_QUERY_GRAM_COUNT = 8;

const COMMONEST_FIRST = '이스사즈eanirtosl0cdmuhgkpb19v5y2f8w3476jzxq';

/** Roughly the bits of information in a character: most Hangul syllables have far more than a Latin letter. */
function estimateCharacterRarity(character: string): number {
  const rank = COMMONEST_FIRST.indexOf(character);
  return rank === -1 ? 8 : 3 + rank / 9;
}

const estimateRarity = (gram: string): number =>
  [...gram].reduce((sum, character) => sum + estimateCharacterRarity(character), 0);

const sortRarestFirst = (grams: string[]): string[] =>
  [...new Set(grams)].sort((a, b) => estimateRarity(b) - estimateRarity(a));

/** The middle gram comes first and so wins ties: in a compound word, it spans both parts. */
function listLongestGrams(word: string): string[] {
  const grams = gramsOf(word, Math.min([...word].length, MAX_GRAM_LENGTH));
  const middle = Math.floor(grams.length / 2);
  return [...grams.slice(middle), ...grams.slice(0, middle)];
}

/** The grams to query for folded `words`, rarest first. Every listing that has the words has them all. */
export function selectQueryGrams(words: string[]): string[] {
  const gramsPerWord = Math.max(1, Math.floor(MAX_QUERY_GRAM_COUNT / words.length));
  const grams = words.flatMap((word) =>
    sortRarestFirst(listLongestGrams(word)).slice(0, gramsPerWord),
  );
  return sortRarestFirst(grams).slice(0, MAX_QUERY_GRAM_COUNT);
}
