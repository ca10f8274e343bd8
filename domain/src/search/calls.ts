import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import { choiceField, idField, lineField, optionalNumericInput, wonField } from '../fields';
import { CATEGORIES, CONDITIONS, type Item } from '../items/documents';
import { MAX_BRAND_LENGTH, MAX_SIZE_LENGTH } from '../items/listing';

export type SearchRefusal = 'price_range_reversed';

export const SEARCH_SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const MAX_SEARCH_LENGTH = 100;
export const SEARCH_PAGE_SIZE = 20;
/** The most items that one call examines. */
export const SEARCH_READ_CAP = 100;

/** `<listedAt in milliseconds>:<price>:<item id>` */
const CURSOR = /^\d{1,14}:\d{1,9}:(.+)$/;

const priceBoundField = optionalNumericInput(wonField({ min: 0, max: Number.MAX_SAFE_INTEGER }));

/** What the filter sheet and the server both check. An empty field filters nothing. */
export const searchSchema = v.pipe(
  v.object({
    text: v.nullish(lineField({ min: 0, max: MAX_SEARCH_LENGTH }), ''),
    category: v.nullish(choiceField(CATEGORIES), null),
    brand: v.nullish(lineField({ min: 0, max: MAX_BRAND_LENGTH }), ''),
    size: v.nullish(lineField({ min: 0, max: MAX_SIZE_LENGTH }), ''),
    condition: v.nullish(choiceField(CONDITIONS), null),
    minPrice: priceBoundField,
    maxPrice: priceBoundField,
    availableOnly: v.nullish(v.boolean(), false),
    sort: v.nullish(choiceField(SEARCH_SORTS), 'newest'),
    cursor: v.nullish(
      v.pipe(
        v.string(),
        v.check((cursor) => v.is(idField, CURSOR.exec(cursor)?.[1])),
      ),
      null,
    ),
  }),
  v.forward(
    v.check(
      ({ minPrice, maxPrice }) => minPrice === null || maxPrice === null || minPrice <= maxPrice,
      problem('price_range_reversed'),
    ),
    ['maxPrice'],
  ),
);

export type SearchRequest = v.InferOutput<typeof searchSchema>;

export interface SearchPage {
  items: Item[];
  /** Null at the end. A short page with a cursor met the read cap, and more may follow. */
  cursor: string | null;
}

export const searchActions = {
  search: action({ access: 'anyone', input: searchSchema, result: returns<SearchPage>() }),
};
