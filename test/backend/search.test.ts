import {
  after,
  availability,
  CATEGORIES,
  CONDITIONS,
  HOUR,
  listingSchema,
  SEARCH_PAGE_SIZE,
  SEARCH_READ_CAP,
  SEARCH_SORTS,
  type Fields,
  type Item,
} from '@danchu/domain';
import { newItem } from '@danchu/domain/src/indexing';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';
import { LISTING } from '../support/samples';
import { OPENING_TIME, openShop, refusalOf, type Shop } from '../support/shop';

type Search = Fields<'items', 'search'>;

const itemOf = (index: number, fields: object = {}, age = index) =>
  newItem(
    { id: `item${1_000 + index}`, sellerId: 'seller' },
    v.parse(listingSchema, { ...LISTING, photoKeys: ['seller/a.jpg'], ...fields }),
    after(OPENING_TIME, -age),
  );

const itemsOf = (count: number, fields = (_index: number) => ({})) =>
  Array.from({ length: count }, (_, index) => itemOf(index, fields(index)));

const idsOf = (items: Item[]) => items.map(({ id }) => id);

async function pagesOf(shop: Shop, search: Search) {
  const pages: string[][] = [];
  let cursor = search.cursor;
  do {
    const page = await shop.signedOut.call('items', 'search', { ...search, cursor });
    pages.push(idsOf(page.items));
    cursor = page.cursor;
  } while (cursor);
  return pages;
}

const found = async (shop: Shop, search: Search) => (await pagesOf(shop, search)).flat();

/** The number of documents that each of the call's item and entry queries returned. */
async function getBatchSizes(shop: Shop, search: Search) {
  const listSpy = vi.spyOn(shop.db, 'list');
  await shop.signedOut.call('items', 'search', search);
  return listSpy.mock.settledResults.map(({ value }) => value.length);
}

/** Version 1 stored two more keys on the item, and no search entries. */
const toVersion1 = (item: Item) => ({
  ...item,
  search: { grams: item.search.grams, brand: 'levis', garment: null, version: 1 },
});

test('published items are found by Korean as people type it', async () => {
  const shop = openShop();
  const seller = await shop.member();
  const publish = async (title: string, brand: string, size = 'M') =>
    (await shop.item(seller, { title, brand, size })).id;
  const flap = await publish('샤넬 클래식 플랩백', '샤넬', 'F');
  const jacket = await publish('트위드 재킷', 'Hermès');

  const decomposed = '샤넬'.normalize('NFD');
  for (const text of ['샤넬 ', '플랩', 'CHANEL', '클래식플랩백', '플랩백 샤넬', decomposed]) {
    expect(await found(shop, { text }), text).toEqual([flap]);
  }
  const bag = await publish('샤넬가방', '공방');
  expect(await found(shop, { text: '가방' })).toContain(bag);
  expect(await found(shop, { text: '자켓' })).toEqual([jacket]);
  expect(await found(shop, { text: 'hermes' })).toEqual([jacket]);
  expect(await found(shop, { brand: '에르메스' })).toEqual([jacket]);
  expect(await found(shop, { size: '프리' })).toEqual([flap]);
  expect(await found(shop, { text: '?!' })).toEqual([]);

  const { items } = await shop.signedOut.call('items', 'search', { text: '플랩' });
  const { search, ...shown } = await shop.get('items', flap);
  expect(search?.grams).toContain('플랩');
  expect(items).toEqual([shown]);
});

describe.each([
  ['no text', ''],
  ['several words', '체크 린넨'],
])('with %s', (_label, text) => {
  const fields = { title: '린넨 체크' };

  test.each(SEARCH_SORTS)(
    '45 items of one price and time page through once by %s',
    async (sort) => {
      const shop = openShop();
      const items = Array.from({ length: 45 }, (_, index) => itemOf(index, fields, 0));
      await shop.insertSearchableItems(items);

      const pages = await pagesOf(shop, { text, sort });
      expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
      expect(pages.flat().sort()).toEqual(idsOf(items));
    },
  );

  test('a cursor outlives the item that it stopped at', async () => {
    const shop = openShop();
    const items = itemsOf(25, () => fields);
    await shop.insertSearchableItems(items);
    const { cursor } = await shop.signedOut.call('items', 'search', { text });
    await shop.db.doc('items', items[19]!.id).delete();

    expect(await found(shop, { text, cursor })).toEqual(idsOf(items.slice(20)));
  });

  test('a cursor beyond the price range ends the results', async () => {
    const shop = openShop();
    await shop.insertSearchableItems([itemOf(0, { ...fields, price: 5_000 })]);

    const search = { text, sort: 'price_asc', maxPrice: 5_000, cursor: '1:9000:item' } as const;
    expect(await pagesOf(shop, search)).toEqual([[]]);
  });
});

test('a call that meets its read cap says where to go on', async () => {
  const shop = openShop();
  // These have both grams of 트위드백, but not the word.
  const nonMatches = itemsOf(SEARCH_READ_CAP, () => ({ title: '트위드 위드백' }));
  const match = itemOf(nonMatches.length, { title: '트위드백' });
  await shop.insertSearchableItems([...nonMatches, match]);

  expect(await pagesOf(shop, { text: '트위드백' })).toEqual([[], [match.id]]);
});

test.each(SEARCH_SORTS)(
  'several words and a price range read only their matches by %s',
  async (sort) => {
    const shop = openShop();
    const items = itemsOf(16, (index) => ({
      brand: index & 1 ? 'Gucci' : 'Prada',
      title: `${index & 2 ? '블랙' : '네이비'} ${index & 4 ? '크롭' : '롱'}`,
      price: index & 8 ? 90_000 : 10_000,
    }));
    await shop.insertSearchableItems(items);

    expect(
      await getBatchSizes(shop, { text: '구찌 블랙 크롭', minPrice: '50,000원', sort }),
    ).toEqual([1]);
  },
);

test('one word continues in the search entries after a batch that does not fill the page', async () => {
  const shop = openShop();
  const nonMatches = itemsOf(2 * SEARCH_PAGE_SIZE, () => ({ title: '청바지 34사이' }));
  await shop.insertSearchableItems([
    ...nonMatches,
    itemOf(nonMatches.length, { title: '청바지 34사이즈' }),
  ]);

  expect(await getBatchSizes(shop, { text: '34사이즈' })).toEqual([SEARCH_PAGE_SIZE, 1]);
});

test('an item that was hidden after its entry was written is not returned', async () => {
  const shop = openShop();
  const item = itemOf(0, { title: '린넨 체크' });
  await shop.insertSearchableItems([item]);
  await shop.db.doc('items', item.id).update(availability(item, STATES.hidden));

  expect(await found(shop, { text: '체크 린넨' })).toEqual([]);
});

test('an entry left at an item’s former price does not repeat the item', async () => {
  const shop = openShop();
  const item = itemOf(0, { title: '린넨 체크' });
  await shop.insertSearchableItems([item]);
  await shop.insertSearchableItems([{ ...item, price: item.price + 1_000 }]);

  expect(await found(shop, { text: '체크 린넨' })).toEqual([item.id]);
});

test('a market piece is available from its opening', async () => {
  const shop = openShop();
  const piece = { ...itemOf(0), opensAt: after(OPENING_TIME, HOUR) };
  await shop.insertSearchableItems([piece]);

  expect(await found(shop, {})).toEqual([piece.id]);
  expect(await found(shop, { availableOnly: true })).toEqual([]);
  shop.clock.advance(HOUR);
  expect(await found(shop, { availableOnly: true })).toEqual([piece.id]);
});

test('keys of an older version are renewed by the sweep', async () => {
  const shop = openShop();
  const stale = { ...itemOf(0), search: { grams: [], version: 0 } };
  await shop.insertSearchableItems([stale]);

  expect(await found(shop, { text: '리바이스' })).toEqual([]);
  await shop.settle();
  expect(await found(shop, { text: '리바이스' })).toEqual([stale.id]);
});

describe('while half of the items have keys of version 1', () => {
  const text = '체크 린넨';
  const items = itemsOf(24, () => ({ title: '린넨 체크' })).map((item, index) =>
    index % 2 ? toVersion1(item) : item,
  );

  test('items of both versions are found', async () => {
    const shop = openShop();
    await shop.insertSearchableItems(items);

    expect(await found(shop, { text })).toEqual(idsOf(items));
  });

  test('a cursor stays valid across the sweep', async () => {
    const shop = openShop();
    await shop.insertSearchableItems(items);
    const { cursor } = await shop.signedOut.call('items', 'search', { text });
    await shop.settle();

    expect(await shop.all('searchEntries')).toHaveLength(items.length * SEARCH_SORTS.length);
    expect(await found(shop, { text, cursor })).toEqual(idsOf(items.slice(SEARCH_PAGE_SIZE)));
  });
});

test.each([
  [{ minPrice: 2_000, maxPrice: 1_000 }, 'maxPrice', 'price_range_reversed'],
  [{ minPrice: '3.5만' }, 'minPrice', 'not_whole_won'],
  [{ cursor: '1:1:a/b' }, 'cursor', 'invalid_value'],
])('%j is refused at its field', async (search, field, problem) => {
  const refusal = await refusalOf(openShop().signedOut.call('items', 'search', search));
  expect(refusal).toEqual({ code: 'invalid_input', field, problem });
});

// The brute force knows each thing by its row of spellings, and shares no code with search.
const BRANDS = [
  ['샤넬', 'CHANEL'],
  ['꼼데가르송', 'CDG', '꼼데'],
  ['Hermès', '에르메스', 'hermes'],
  ['실과바늘'],
];
const WORDS = [
  ['자켓', '재킷'],
  ['후리스', '플리스'],
  ['가방'],
  ['울'],
  ['트위드'],
  ['90s'],
  ['oversized'],
];
const SIZES = [
  ['F', 'free', '프리'],
  ['M', 'm사이즈'],
  ['270', '270mm'],
];
const PRICES = [1_000, 35_000, 35_010, 900_000];
const STATES = {
  active: {},
  reserved: { liveOrder: { id: 'order', holdEndsAt: after(OPENING_TIME, HOUR) } },
  sold: { liveOrder: { id: 'order', holdEndsAt: null } },
  hidden: { hiddenFor: ['moderation' as const] },
};

const spelled = (rows: string[][]) =>
  fc.constantFrom(...rows.flatMap((row) => row.map((text) => ({ row, text }))));
const seldom = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary: value, weight: 1 });

const pieces = fc.record({
  words: fc.array(spelled(WORDS), { minLength: 1, maxLength: 5 }),
  glue: fc.constantFrom(' ', ''),
  brand: spelled(BRANDS),
  size: spelled(SIZES),
  category: fc.constantFrom(...CATEGORIES),
  condition: fc.constantFrom(...CONDITIONS),
  price: fc.constantFrom(...PRICES),
  age: fc.nat(20),
  state: fc.constantFrom('active', 'active', 'reserved', 'sold', 'hidden'),
});

const queries = fc.record({
  words: fc.array(spelled([...WORDS, ...BRANDS]), { maxLength: 3 }),
  brand: seldom(spelled(BRANDS)),
  size: seldom(spelled(SIZES)),
  category: seldom(fc.constantFrom(...CATEGORIES)),
  condition: seldom(fc.constantFrom(...CONDITIONS)),
  minPrice: seldom(fc.constantFrom(1_000, 35_000)),
  maxPrice: seldom(fc.constantFrom(35_000, 900_000)),
  availableOnly: fc.boolean(),
  sort: fc.constantFrom(...SEARCH_SORTS),
});

test.each([1, 2, 3])('search equals a brute-force filter over catalogue %i', async (seed) => {
  const shop = openShop();
  const catalogue = fc.sample(pieces, { seed, numRuns: 30 + 20 * seed }).map((piece, index) => {
    const title = piece.words.map(({ text }) => text).join(piece.glue);
    const fields = { ...piece, title, brand: piece.brand.text, size: piece.size.text };
    const item = itemOf(index, fields, piece.age);
    return { ...piece, index, item: { ...item, ...availability(item, STATES[piece.state]) } };
  });
  await shop.insertSearchableItems(catalogue.map(({ item }) => item));

  let longest = 0;
  const property = fc.asyncProperty(queries, async ({ words, brand, size, ...plain }) => {
    const expected = catalogue
      .filter((piece) => {
        const named = [...piece.words, piece.brand].map(({ row }) => row);
        return (
          (plain.availableOnly ? piece.state === 'active' : piece.state !== 'hidden') &&
          words.every(({ row }) => named.includes(row)) &&
          (!brand || brand.row === piece.brand.row) &&
          (!size || size.row === piece.size.row) &&
          (!plain.category || plain.category === piece.category) &&
          (!plain.condition || plain.condition === piece.condition) &&
          piece.price >= (plain.minPrice ?? 0) &&
          piece.price <= (plain.maxPrice ?? Infinity)
        );
      })
      .sort((a, b) => {
        const cheapestFirst = a.price - b.price || a.index - b.index;
        if (plain.sort === 'price_asc') return cheapestFirst;
        return (plain.sort === 'newest' && a.age - b.age) || -cheapestFirst;
      });

    const text = words.map((word) => word.text).join(' ');
    const pages = await pagesOf(shop, { ...plain, text, brand: brand?.text, size: size?.text });
    expect(pages.flat()).toEqual(expected.map(({ item }) => item.id));
    longest = Math.max(longest, pages.length);
  });
  await fc.assert(property, { seed, numRuns: 40 });
  expect(longest).toBeGreaterThan(1);
});
