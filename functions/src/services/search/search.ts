import {
  foldWords,
  hasEveryWord,
  isAwaitingMarket,
  planSearch,
  refinePlan,
  SEARCH_PAGE_SIZE,
  SEARCH_READ_CAP,
  type Item,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { buildCandidateQuery, cursorAt } from './query';

/** As many as should fill the page, at the share of matches so far. */
function nextBatchSize(found: number, examined: number): number {
  const readsPerMatch = (examined + 1) / (found + 1);
  return Math.min(
    Math.ceil((SEARCH_PAGE_SIZE - found) * readsPerMatch),
    SEARCH_READ_CAP - examined,
  );
}

export const search: Handler<'items', 'search'> = async ({ db, clock }, _caller, request) => {
  const words = foldWords(request.text);
  if (request.text !== '' && words.length === 0) return { items: [], cursor: null };

  const now = clock.now();
  const matches = (item: Item) =>
    hasEveryWord(item, words) && !(request.availableOnly && isAwaitingMarket(item, now));

  const items: Item[] = [];
  let { cursor } = request;
  let plan = words.length > 0 ? planSearch(words) : null;
  for (let examined = 0; examined < SEARCH_READ_CAP;) {
    const size = nextBatchSize(items.length, examined);
    const batch = await db.list(buildCandidateQuery(db, { ...request, cursor }, plan).limit(size));
    for (const { search: _keys, ...item } of batch) {
      cursor = cursorAt(item);
      if (matches(item)) items.push(item);
      if (items.length === SEARCH_PAGE_SIZE) return { items, cursor };
    }
    if (batch.length < size) return { items, cursor: null };
    examined += size;
    // The cursor is a position in the sort order, so it stays valid under another gram.
    if (plan) plan = refinePlan(plan, words, batch);
  }
  return { items, cursor };
};
