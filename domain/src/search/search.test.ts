import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brandKeyOf, suggestBrands } from './brands';
import { BRAND_TABLE } from './brandTable';
import { foldText, foldWords } from './fold';
import { hasEveryWord, searchKeysOf } from './keys';
import { planSearch } from './plan';
import { sizeKeyOf, suggestSizes } from './sizes';
import { GARMENT_WORDS, SYNONYMS } from './vocabulary';

type Listing = { title: string; brand: string };

/** Both halves of a search: what Firestore is asked, then the check of whole words. */
function finds(text: string, listing: Listing) {
  const words = foldWords(text);
  const { gram, facets } = planSearch(words);
  const keys = searchKeysOf(listing);
  const passes = (facet: keyof typeof facets) =>
    facets[facet].length === 0 || facets[facet].includes(keys[facet]!);
  const asked = keys.grams.includes(gram) && passes('brand') && passes('garment');
  return asked && hasEveryWord(listing, words);
}

describe('words', () => {
  test.each([
    ['샤넬 ', '샤넬 클래식 플랩백', '샤넬'],
    ['플랩', '샤넬 클래식 플랩백', '샤넬'],
    ['CHANEL', '샤넬 클래식 플랩백', '기타'],
    ['클래식플랩백', '샤넬 클래식 플랩백', '샤넬'],
    ['플랩백 샤넬', '샤넬 클래식 플랩백', '샤넬'],
    ['샤넬 플랩'.normalize('NFD'), '샤넬 클래식 플랩백', '샤넬'],
    ['가방', '샤넬가방', '샤넬'],
    ['자켓', '트위드 재킷', '기타'],
    ['레더자켓', '가죽 재킷', '기타'],
    ['hermes', 'Hermès 스카프', '기타'],
    ['에르메스', '실크 스카프', 'HERMES'],
    ['ｃｄｇ', '하트 가디건', '꼼데 가르송'],
    ['메종마르지엘라', '타비 부츠', '마르지엘라'],
    ["levi's 501", '[32]501 청바지', '리바이스'],
    ['l 새상품', '(새상품)후리스 L사이즈', '기타'],
    ['실과바늘', '뜨개 모자', '실과 바늘'],
  ])('%s finds %s by %s', (text, title, brand) => {
    expect(finds(text, { title, brand })).toBe(true);
  });

  test.each([
    ['샤넬 지갑', '샤넬 클래식 플랩백', '샤넬'],
    ['랄프로렌', '피케 폴로 셔츠', '라코스테'],
    ['식클래', '샤넬 클래식 플랩백', '샤넬'],
  ])('%s does not find %s by %s', (text, title, brand) => {
    expect(finds(text, { title, brand })).toBe(false);
  });

  test('any parts of a title find it', () => {
    const known = [...BRAND_TABLE, ...SYNONYMS, ...Object.values(GARMENT_WORDS)].flat();
    const titles = fc.array(fc.constantFrom(...known), { minLength: 1, maxLength: 8 });
    const cuts = fc.array(fc.tuple(fc.nat(), fc.nat(8)), { minLength: 1, maxLength: 3 });
    const property = fc.property(titles, cuts, (words, parts) => {
      const title = words.join(' ');
      const folded = foldText(title);
      const text = parts.map(([at, more]) => folded.substr(at % folded.length, more + 1));
      expect(finds(text.join(' '), { title, brand: '기타' })).toBe(true);
    });
    fc.assert(property, { seed: 6, numRuns: 1_000 });
  });

  test('a brand, a garment and one more word are all asked of Firestore', () => {
    expect(planSearch(foldWords('샤넬 울 재킷'))).toEqual({
      gram: '울',
      facets: { brand: ['chanel', '*'], garment: ['jacket', '*'] },
    });
  });
});

describe('brands', () => {
  test('every spelling in the table leads to its own row', () => {
    for (const row of BRAND_TABLE) {
      expect(new Set(row.map(brandKeyOf))).toEqual(new Set([foldText(row[0])]));
    }
  });

  test.each([
    ['샤넬 (CHANEL)', 'chanel'],
    ['Atelier  Sól', 'ateliersol'],
    ['***', '***'],
  ])('%s has the key %s', (typed, key) => expect(brandKeyOf(typed)).toBe(key));

  test.each([
    ['샤ㄴ', 'Chanel'],
    ['샤네', 'Chanel'],
    ['margi', 'Maison Margiela'],
    ['CDG', 'Comme des Garçons'],
  ])('%s suggests %s first', (typed, name) => expect(suggestBrands(typed)[0]?.name.en).toBe(name));
});

describe('sizes', () => {
  test.each([
    ['free', ['F', 'free', '프리', 'FREE SIZE', '프리사이즈', 'OS', 'O/S', 'One size', '원사이즈']],
    ['l', ['L', 'ｌ', 'L사이즈', '라지', 'L (100)']],
    ['xxl', ['XXL', '2XL']],
    ['270', ['270', '270mm', '270 MM']],
    ['32', ['W32', '32인치']],
    ['48', ['EU 48', '[48]']],
    ['8.5', ['8.5']],
  ])('%s is one size', (key, spellings) => {
    expect(new Set(spellings.map(sizeKeyOf))).toEqual(new Set([key]));
  });

  test('suggestions follow what is typed', () => {
    expect(suggestSizes('x')).toEqual(['XS', 'XL', 'XXL']);
    expect(suggestSizes('프리')).toEqual(['FREE']);
  });
});
