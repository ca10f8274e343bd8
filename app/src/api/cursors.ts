import type { Cursor, QueryDescription, Row, Sort, Value } from './descriptions';

type Sorted = Pick<QueryDescription, 'orderBy'>;

/** Firestore breaks ties by id, in the direction of the last sort. */
export function fullOrderOf({ orderBy = [] }: Sorted): readonly Sort[] {
  const [lastField, direction = 'asc'] = orderBy.at(-1) ?? [];
  return lastField === 'id' ? orderBy : [...orderBy, ['id', direction]];
}

const valueAt = (row: Row, path: string) =>
  path.split('.').reduce<unknown>((map, key) => Reflect.get(Object(map), key), row) as Value;

export const cursorOf = (query: Sorted, row: Row): Cursor =>
  fullOrderOf(query).map(([field]) => valueAt(row, field));

function compareValues(a: Value = null, b: Value = null): number {
  if (a === null || b === null) return Number(b === null) - Number(a === null);
  return Number(a > b) - Number(a < b);
}

/** Negative if the row comes before the cursor in the query's order, and 0 if it is that row. */
export function compareToCursor(query: Sorted, row: Row, cursor: Cursor): number {
  for (const [index, [field, direction]] of fullOrderOf(query).entries()) {
    const order = compareValues(valueAt(row, field), cursor[index]);
    if (order !== 0) return direction === 'asc' ? order : -order;
  }
  return 0;
}
