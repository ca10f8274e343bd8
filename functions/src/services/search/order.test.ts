import { SEARCH_SORTS, type SearchSort } from '@danchu/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeEntryId, getEntryIdBounds, type SortPosition } from './order';

const prices = fc.constantFrom(1_000, 9_999, 10_000, 10_001, 50_000_000);
const positions = fc.record({
  listedAt: fc.constantFrom(new Date(999), new Date(1_000), new Date('2027-01-01')),
  price: prices,
  id: fc.oneof(fc.constantFrom('a', 'a-', 'az'), fc.stringMatching(/^[\w.-]{1,3}$/)),
});

const compareStrings = (a: string, b: string) => Number(a > b) - Number(a < b);
const compareByPrice = (a: SortPosition, b: SortPosition) =>
  a.price - b.price || compareStrings(a.id, b.id);

const COMPARATORS: Record<SearchSort, typeof compareByPrice> = {
  newest: (a, b) => b.listedAt.getTime() - a.listedAt.getTime() || compareByPrice(b, a),
  price_asc: compareByPrice,
  price_desc: (a, b) => compareByPrice(b, a),
};

test.each(SEARCH_SORTS)('ascending entry ids follow the order of %s', (sort) => {
  const property = fc.property(fc.array(positions, { minLength: 30 }), (unsorted) => {
    const entryIds = unsorted
      .toSorted(COMPARATORS[sort])
      .map((position) => encodeEntryId(sort, position));
    expect(entryIds).toEqual(entryIds.toSorted());
  });
  fc.assert(property, { seed: 1 });
});

test.each(['price_asc', 'price_desc'] as const)(
  'the id bounds of %s hold exactly the price range',
  (sort) => {
    const property = fc.property(
      positions,
      fc.option(prices),
      fc.option(prices),
      (position, minPrice, maxPrice) => {
        const { lowerBound, upperBound } = getEntryIdBounds(sort, minPrice, maxPrice);
        const entryId = encodeEntryId(sort, position);
        const expected =
          position.price >= (minPrice ?? 0) && position.price <= (maxPrice ?? Infinity);
        expect(lowerBound < entryId && entryId < upperBound).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1 });
  },
);
