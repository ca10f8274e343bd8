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

/** The `x` of a collaboration, as in 나이키x사카이. */
const COLLABORATION_MARK = /(?<=[가-힣])x(?=[가-힣])/;

/** Two or more characters, or 백 or 티. Any other single character is part of a name, as in 아미리. */
const WORD_AFTER_BRAND = /^(.{2,}|백|티)$/u;

/** Longest first. Only Korean is commonly typed without spaces. */
const KOREAN_SPELLINGS = BRANDS.flatMap(({ spellings }) => spellings)
  .filter((spelling) => /[가-힣]$/.test(spelling))
  .sort((a, b) => b.length - a.length);

function splitBrandPrefix(word: string): string[] {
  const prefix = KOREAN_SPELLINGS.find((spelling) => word.startsWith(spelling));
  if (!prefix) return [word];
  const remainder = word.slice(prefix.length);
  return WORD_AFTER_BRAND.test(remainder) ? [prefix, remainder] : [word];
}

/** The folded words of a query or a title, with a leading brand split off: 구찌가방 is 구찌 and 가방. */
export const splitSearchWords = (text: string): string[] =>
  foldWords(text)
    .flatMap((word) => word.split(COLLABORATION_MARK))
    .flatMap(splitBrandPrefix);

const MAX_WORDS_IN_NAME = 4;

/** Only full names in whole words count: a 폴로 shirt need not be Ralph Lauren's, nor is 라코스테 코스. */
function brandsInTitle(title: string): Brand[] {
  const words = splitSearchWords(title);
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
