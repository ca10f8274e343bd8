import { sizeKeyOf, type Item, type SearchRequest } from '@danchu/domain';
import { brandKeyOf } from '@danchu/domain/src/indexing';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { Database } from '../../core/database';
import { encodeEntryId, formatCursor, getEntryIdBounds, parseCursor, SORT_ORDERS } from './order';
import { selectPriceRangeTerms } from './priceTerms';

interface Candidate {
  cursor: string;
  /** Undefined if the item was moved or deleted after its entry was read. */
  item: Item | undefined;
}

/** Reads up to `limit` candidates after `cursor`, in sort order. It skips no item that matches. */
export type CandidateReader = (cursor: string | null, limit: number) => Promise<Candidate[]>;

function filterByAttributes<T>(collection: Query<T>, request: SearchRequest): Query<T> {
  const { category, brand, size, condition } = request;
  let query = collection;
  if (category) query = query.where('category', '==', category);
  if (brand) query = query.where('brandKey', '==', brandKeyOf(brand));
  if (size) query = query.where('sizeKey', '==', sizeKeyOf(size));
  if (condition) query = query.where('condition', '==', condition);
  return query;
}

/** Costs one read for each candidate, but can match only one gram. */
export function createItemReader(
  db: Database,
  request: SearchRequest,
  gram: string | undefined,
): CandidateReader {
  const { sort, availableOnly, minPrice, maxPrice } = request;
  const { fields, direction } = SORT_ORDERS[sort];
  let query = filterByAttributes(db.collection('items'), request);
  query = availableOnly ? query.where('state', '==', 'active') : query.where('listed', '==', true);
  if (gram) query = query.where('search.grams', 'array-contains', gram);
  if (minPrice !== null) query = query.where('price', '>=', minPrice);
  if (maxPrice !== null) query = query.where('price', '<=', maxPrice);
  for (const field of [...fields, FieldPath.documentId()]) query = query.orderBy(field, direction);

  return async (cursor, limit) => {
    const position = cursor ? parseCursor(cursor) : null;
    const remaining = position
      ? query.startAfter(...fields.map((field) => position[field]), position.id)
      : query;
    const items = await db.list(remaining.limit(limit));
    return items.map((item) => ({ cursor: formatCursor(item), item }));
  };
}

/** Matches all of `grams`, but costs two reads for each candidate: its search entry and its item. */
export function createEntryReader(
  db: Database,
  request: SearchRequest,
  grams: string[],
): CandidateReader {
  const { sort, availableOnly, minPrice, maxPrice } = request;
  const terms = [...grams, ...(sort === 'newest' ? selectPriceRangeTerms(minPrice, maxPrice) : [])];
  const { lowerBound, upperBound } = getEntryIdBounds(sort, minPrice, maxPrice);
  let query = filterByAttributes(db.collection('searchEntries'), request)
    .where(availableOnly ? 'isUnsold' : 'listed', '==', true)
    .orderBy(FieldPath.documentId());
  for (const term of terms) query = query.where(new FieldPath('terms', term), '==', true);

  return async (cursor, limit) => {
    const startId = cursor ? encodeEntryId(sort, parseCursor(cursor)) : lowerBound;
    const entries = await db.list(query.startAfter(startId).endBefore(upperBound).limit(limit));
    const itemIds = entries.map((entry) => parseCursor(entry.cursor).id);
    const items = await db.findAll('items', itemIds);
    const itemsByCursor = new Map(items.map((item) => [formatCursor(item), item]));
    return entries.map((entry) => ({
      cursor: entry.cursor,
      item: itemsByCursor.get(entry.cursor),
    }));
  };
}
