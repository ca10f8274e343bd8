import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brandKeyOf, splitSearchWords, suggestBrands } from './brands';
import { BRAND_TABLE } from './brandTable';
import { foldText } from './fold';
import { hasEveryWord, searchKeysOf } from './keys';
import { selectQueryGrams } from './plan';
import { sizeKeyOf, suggestSizes } from './sizes';
import { IMPLIED_WORDS, SYNONYMS } from './vocabulary';

type Listing = { title: string; brand: string };

/** Both halves of a search: what Firestore is asked, then the check of whole words. */
function finds(text: string, listing: Listing) {
  const words = splitSearchWords(text);
  const { grams } = searchKeysOf(listing);
  return (
    selectQueryGrams(words).every((gram) => grams.includes(gram)) && hasEveryWord(listing, words)
  );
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
    ['버버리코트', '버버리 트렌치코트', '기타'],
    ['샤넬백', '샤넬 클래식 플랩백', '샤넬'],
    ['리바이스501', "Levi's 501 청바지", '기타'],
    ['chanel', '샤넬가방', '기타'],
    ['sacai', '나이키X사카이 베이퍼와플', '나이키'],
    ['검정패딩', '눕시 블랙 패딩', '노스페이스'],
    ['검은색', 'Air Force 1 Black', '나이키'],
    ['청바지', '517 데님 팬츠', '리바이스'],
    ['구찌 가방', '마몬트 숄더백', 'GUCCI'],
    ['가방', 'Nylon Backpack', '프라다'],
  ])('%s finds %s by %s', (text, title, brand) => {
    expect(finds(text, { title, brand })).toBe(true);
  });

  test.each([
    ['샤넬 지갑', '샤넬 클래식 플랩백', '샤넬'],
    ['랄프로렌', '피케 폴로 셔츠', '라코스테'],
    ['숄더백', '가죽 가방', '기타'],
    ['아미리', '하트 니트 아이보리', '아미'],
    ['amiri', '하트 니트', 'AMI Paris'],
    ['반바지', '반스 바지', '반스'],
    ['식클래', '샤넬 클래식 플랩백', '샤넬'],
  ])('%s does not find %s by %s', (text, title, brand) => {
    expect(finds(text, { title, brand })).toBe(false);
  });

  test('any parts of a title find it', () => {
    const known = [...BRAND_TABLE, ...SYNONYMS, ...Object.values(IMPLIED_WORDS)].flat();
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
});

describe('query grams', () => {
  test.each([
    ['34사이즈', '34사'],
    ['트위드자켓', '위드자'],
    ['울', '울'],
  ])('the rarest gram of %s is %s', (word, expected) => {
    expect(selectQueryGrams([word])[0]).toBe(expected);
  });

  test('a short word keeps its gram beside long words', () => {
    expect(selectQueryGrams(['maisonmargiela', '울', '더블브레스티드블레이저'])).toContain('울');
  });

  test('a query of many words has at most eight grams', () => {
    expect(selectQueryGrams([...'abcdefghijklmnopqrstuvwxyz'])).toHaveLength(8);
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
