import {
  brandKeyOf,
  sizeKeyOf,
  type Item,
  type SearchPlan,
  type SearchRequest,
  type SearchSort,
} from '@danchu/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { Database } from '../../core/database';

/** Every order ends in the price, so that its indexes serve a price range too. */
const ORDERS: Record<SearchSort, { fields: ('listedAt' | 'price')[]; direction: 'asc' | 'desc' }> =
  {
    newest: { fields: ['listedAt', 'price'], direction: 'desc' },
    price_asc: { fields: ['price'], direction: 'asc' },
    price_desc: { fields: ['price'], direction: 'desc' },
  };

function filtered(items: Query<Item>, request: SearchRequest): Query<Item> {
  const { category, brand, size, condition, minPrice, maxPrice, availableOnly } = request;
  let query = availableOnly
    ? items.where('state', '==', 'active')
    : items.where('listed', '==', true);
  if (category) query = query.where('category', '==', category);
  if (brand) query = query.where('brandKey', '==', brandKeyOf(brand));
  if (size) query = query.where('sizeKey', '==', sizeKeyOf(size));
  if (condition) query = query.where('condition', '==', condition);
  if (minPrice !== null) query = query.where('price', '>=', minPrice);
  if (maxPrice !== null) query = query.where('price', '<=', maxPrice);
  return query;
}

function applyPlan(items: Query<Item>, plan: SearchPlan | null): Query<Item> {
  if (!plan) return items;
  const { gram, facets } = plan;
  return Object.entries(facets)
    .filter(([, values]) => values.length > 0)
    .reduce(
      (query, [facet, values]) => query.where(`search.${facet}`, 'in', values),
      items.where('search.grams', 'array-contains', gram),
    );
}

/** A place in the order rather than a document, so that it outlives the item's edit or removal. */
export const cursorAt = ({ listedAt, price, id }: Item): string =>
  [listedAt.getTime(), price, id].join(':');

/** The items after the cursor that pass every filter and the plan, in order. `plan` is null without text. */
export function buildCandidateQuery(
  db: Database,
  request: SearchRequest,
  plan: SearchPlan | null,
): Query<Item> {
  const { fields, direction } = ORDERS[request.sort];
  const query = [...fields, FieldPath.documentId()].reduce<Query<Item>>(
    (ordered, field) => ordered.orderBy(field, direction),
    applyPlan(filtered(db.collection('items'), request), plan),
  );
  if (!request.cursor) return query;

  const [time, price, id] = request.cursor.split(':');
  const place = { listedAt: new Date(Number(time)), price: Number(price) };
  return query.startAfter(...fields.map((field) => place[field]), id);
}
