import { searchSchema, type SearchRequest } from '@danchu/domain';
import * as v from 'valibot';

/** The whole search is in the route, so that a reload or a link brings it back. */
export type SearchParams = Partial<Record<keyof SearchRequest, string>>;

export type Filters = Omit<SearchRequest, 'text' | 'sort' | 'cursor'>;

export const filtersOf = ({
  text: _text,
  sort: _sort,
  cursor: _cursor,
  ...filters
}: SearchRequest): Filters => filters;

const EVERYTHING = v.parse(searchSchema, {});

export const NO_FILTERS = filtersOf(EVERYTHING);

/** The text stays as it was typed. A link with a broken filter keeps only its text. */
export function searchOf({ text = '', availableOnly, ...rest }: SearchParams): SearchRequest {
  const checked = v.safeParse(searchSchema, { ...rest, availableOnly: availableOnly === 'true' });
  return { ...(checked.success ? checked.output : EVERYTHING), text: String(text), cursor: null };
}

export const paramsOf = (search: SearchRequest): SearchParams =>
  Object.fromEntries(
    Object.entries(search)
      .filter(([name, value]) => value !== Reflect.get(EVERYTHING, name))
      .map(([name, value]) => [name, String(value)]),
  );
