import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineText, PLACEHOLDER, type Catalogue } from './catalogue';
import { refusalText } from './refusals';

const folder = path.join(__dirname, 'text');
const catalogues: [string, Catalogue<string>][] = [
  ['refusalText', refusalText as Catalogue<string>],
  ...readdirSync(folder)
    .flatMap((file) => Object.entries<any>(jest.requireActual(path.join(folder, file))))
    .filter(([, exported]) => exported.phrases),
];

const formsOf = (phrase: string | object): string[] =>
  typeof phrase === 'string' ? [phrase] : Object.values(phrase);

const placeholdersByKey = (phrases: Record<string, string | object>) =>
  Object.fromEntries(
    Object.entries(phrases).map(([key, phrase]) => [
      key,
      new Set(formsOf(phrase).join().match(PLACEHOLDER)),
    ]),
  );

const BOTH_PARTICLES = /\((을|를|이|가|은|는|와|과|으)\)/;
/** Which particle fits depends on the value's last sound. Only money always ends alike, in 원. */
const PARTICLE_AFTER_VALUE =
  /(?<!Won)\}['’”"]?(을|를|이|가|은|는|와|과|으로|로|이에요|예요)(?![가-힣])/;

describe.each(catalogues)('%s', (_name, { phrases }) => {
  test('has the same keys and placeholders in both languages', () => {
    expect(placeholdersByKey(phrases.en)).toEqual(placeholdersByKey(phrases.ko));
  });

  test('leaves no Korean particle to chance', () => {
    const korean = Object.values(phrases.ko).flatMap(formsOf);
    expect(
      korean.filter((text) => BOTH_PARTICLES.test(text) || PARTICLE_AFTER_VALUE.test(text)),
    ).toEqual([]);
  });
});

describe('a phrase', () => {
  const { ko, en } = defineText({
    ko: {
      'sale.line': '%{title}: %{priceWon}',
      items: { zero: '상품 없음', other: '상품 %{count}개' },
    },
    en: { 'sale.line': '%{title}: %{priceWon}', items: { one: '1 item', other: '%{count} items' } },
  }).in;

  test('takes its plural from the count', () => {
    expect([0, 1, 2_000].map((count) => en('items', { count }))).toEqual([
      '0 items',
      '1 item',
      '2,000 items',
    ]);
    expect(en('items', { count: '12.3K' })).toBe('12.3K items');
    expect([0, 1].map((count) => ko('items', { count }))).toEqual(['상품 없음', '상품 1개']);
  });

  test.each(['%{priceWon}', '{{priceWon}}', '$& $1 _#$#_', '<b>coat</b>'])(
    'shows the title %s as typed',
    (title) => {
      expect(ko('sale.line', { title, priceWon: 83_000 })).toBe(`${title}: 83,000원`);
    },
  );
});
