import type { Item, SearchSort } from '@danchu/domain';

interface SortOrder {
  fields: ('listedAt' | 'price')[];
  direction: 'asc' | 'desc';
}

/** Every order ends in the price, so that its indexes serve a price range too. The item id breaks ties. */
export const SORT_ORDERS: Record<SearchSort, SortOrder> = {
  newest: { fields: ['listedAt', 'price'], direction: 'desc' },
  price_asc: { fields: ['price'], direction: 'asc' },
  price_desc: { fields: ['price'], direction: 'desc' },
};

export type SortPosition = Pick<Item, 'listedAt' | 'price' | 'id'>;

/** A cursor holds a position rather than a document, so it stays valid after the item's edit or removal. */
export const formatCursor = ({ listedAt, price, id }: SortPosition): string =>
  [listedAt.getTime(), price, id].join(':');

export function parseCursor(cursor: string): SortPosition {
  const [time, price, id = ''] = cursor.split(':');
  return { listedAt: new Date(Number(time)), price: Number(price), id };
}

/** Every character that `idField` accepts, in ascending order. */
const ALPHABET = '-.0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz';
const AFTER_ALPHABET = '~';
const NUMBER_WIDTH = String(Number.MAX_SAFE_INTEGER).length;

const padNumber = (value: number | Date) => String(Number(value)).padStart(NUMBER_WIDTH, '0');

/** Swaps the first character of `ALPHABET` with the last, and so on, which reverses the order of keys. */
const complementKey = (key: string) =>
  [...key].map((character) => ALPHABET.at(-1 - ALPHABET.indexOf(character))).join('');

const encodePrefix = (sort: SearchSort, key: string) =>
  `${sort}:${SORT_ORDERS[sort].direction === 'asc' ? key : complementKey(key)}`;

/** The id of the search entry at `position`. Ascending ids follow the order of `sort`. */
export function encodeEntryId(sort: SearchSort, position: SortPosition): string {
  const { fields, direction } = SORT_ORDERS[sort];
  const key = [...fields.map((field) => padNumber(position[field])), position.id].join('');
  // In descending order, the item id `a` must come after `ab`.
  return encodePrefix(sort, key) + (direction === 'desc' ? AFTER_ALPHABET : '');
}

/** Exclusive bounds on the entry ids of `sort`, narrowed to the price range if it sorts by price. */
export function getEntryIdBounds(
  sort: SearchSort,
  minPrice: number | null,
  maxPrice: number | null,
) {
  const { fields, direction } = SORT_ORDERS[sort];
  const encodePrice = (price: number) =>
    encodePrefix(sort, fields[0] === 'price' ? padNumber(price) : '');
  const minPrefix = encodePrice(minPrice ?? 0);
  const maxPrefix = encodePrice(maxPrice ?? Number.MAX_SAFE_INTEGER);
  const [first, last] = direction === 'asc' ? [minPrefix, maxPrefix] : [maxPrefix, minPrefix];
  return { lowerBound: first, upperBound: last + AFTER_ALPHABET };
}
