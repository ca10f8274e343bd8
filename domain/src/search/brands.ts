import type { Listing } from '../items/documents';
import type { Locale } from '../locale';
import { BRAND_TABLE } from './brandTable';
import { foldText, foldWords } from './fold';

export interface Brand {
  key: string;
  name: Record<Locale, string>;
  /** Folded: the Latin name, the Korean name, then the short forms. */
  spellings: string[];
}

const BRANDS: Brand[] = BRAND_TABLE.map(([en, ko, ...short]) => ({
  key: foldText(en),
  name: { en, ko },
  spellings: [en, ko, ...short].map(foldText),
}));

const indexBy = (spellingsOf: (brand: Brand) => string[]) =>
  new Map(BRANDS.flatMap((brand) => spellingsOf(brand).map((text) => [text, brand] as const)));

const BY_FULL_NAME = indexBy(({ spellings }) => spellings.slice(0, 2));

// Sellers often give both names at once: "샤넬 (Chanel)".
const BY_SPELLING = indexBy(({ spellings }) => {
  const [en, ko] = spellings;
  return [...spellings, `${en}${ko}`, `${ko}${en}`];
});

/** One key for all spellings of a brand. An unlisted brand's key is its folded name. */
export function brandKeyOf(typed: string): string {
  const folded = foldText(typed);
  return BY_SPELLING.get(folded)?.key ?? (folded || typed);
}

const MAX_WORDS_IN_NAME = 4;

/** Only full names in whole words count: a 폴로 shirt need not be Ralph Lauren's, nor is 라코스테 코스. */
function brandsInTitle(title: string): Brand[] {
  const words = foldWords(title);
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_WORDS_IN_NAME)
      .flatMap((_word, last, run) => BY_FULL_NAME.get(run.slice(0, last + 1).join('')) ?? []),
  );
}

/** The brand as typed, and every spelling of it and of the brands that the title names. */
export function brandSpellingsOf({ title, brand }: Pick<Listing, 'title' | 'brand'>): string[] {
  const typed = foldText(brand);
  const listed = [BY_SPELLING.get(typed), ...brandsInTitle(title)];
  return [...new Set([typed, ...listed.flatMap((known) => known?.spellings ?? [])])];
}

/** As in 라코스테, 폴로 셔츠, 코치 자켓 and any Latin word. */
const turnsUpByChance = (spelling: string) => /^(\w{1,3}|코스|폴로|polo|코치|스톤)$/.test(spelling);

/** Each brand's key, with the spellings that point to it even from inside a word. */
export const BRAND_WORDS: Readonly<Record<string, readonly string[]>> = Object.fromEntries(
  BRANDS.map(({ key, spellings }) => [key, spellings.filter((text) => !turnsUpByChance(text))]),
);

/** Listed brands for what is typed so far: those that start with it, then those that contain it. */
export function suggestBrands(typed: string, limit = 6): Brand[] {
  // Compared letter by letter, so that 샤ㄴ and 샤네 already suggest 샤넬.
  const letters = foldText(typed).normalize('NFD');
  const having = (test: (spelling: string) => boolean) =>
    BRANDS.filter(({ spellings }) => spellings.some((text) => test(text.normalize('NFD'))));
  const starting = having((spelling) => spelling.startsWith(letters));
  const containing = having((spelling) => spelling.includes(letters));
  return [...new Set([...starting, ...containing])].slice(0, limit);
}
