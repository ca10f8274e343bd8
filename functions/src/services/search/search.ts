import {
  isAwaitingMarket,
  SEARCH_PAGE_SIZE,
  SEARCH_READ_CAP,
  type Item,
  type SearchPage,
  type SearchRequest,
} from '@danchu/domain';
import { hasEveryWord, selectQueryGrams, splitSearchWords } from '@danchu/domain/src/indexing';
import type { Handler } from '../../core/dispatch';
import { hasEntriesForAllItems } from './entries';
import { createEntryReader, createItemReader, type CandidateReader } from './query';

type ItemPredicate = (item: Item) => boolean;

/** Checks the conditions that a reader only approximates. */
function createMatcher(request: SearchRequest, words: string[], now: Date): ItemPredicate {
  const { availableOnly, minPrice, maxPrice } = request;
  return (item) =>
    (availableOnly ? item.state === 'active' && !isAwaitingMarket(item, now) : item.listed) &&
    item.price >= (minPrice ?? 0) &&
    item.price <= (maxPrice ?? Infinity) &&
    hasEveryWord(item, words);
}

/** Appends matches to `page` until it is full, the candidates end, or `maxCandidateCount` were examined. */
async function fillPage(
  page: SearchPage,
  readCandidates: CandidateReader,
  isMatch: ItemPredicate,
  maxCandidateCount: number,
): Promise<SearchPage> {
  const items = [...page.items];
  let { cursor } = page;
  let examinedCount = 0;
  while (examinedCount < maxCandidateCount) {
    const candidatesPerMatch = (examinedCount + 1) / (items.length - page.items.length + 1);
    const batchSize = Math.min(
      Math.ceil((SEARCH_PAGE_SIZE - items.length) * candidatesPerMatch),
      maxCandidateCount - examinedCount,
    );
    const batch = await readCandidates(cursor, batchSize);
    for (const candidate of batch) {
      cursor = candidate.cursor;
      if (!candidate.item || !isMatch(candidate.item)) continue;
      const { search: _keys, ...item } = candidate.item;
      items.push(item);
      if (items.length === SEARCH_PAGE_SIZE) return { items, cursor };
    }
    if (batch.length < batchSize) return { items, cursor: null };
    examinedCount += batchSize;
  }
  return { items, cursor };
}

export const search: Handler<'items', 'search'> = async ({ db, clock }, _caller, request) => {
  const words = splitSearchWords(request.text);
  if (request.text !== '' && words.length === 0) return { items: [], cursor: null };

  const grams = selectQueryGrams(words);
  const isMatch = createMatcher(request, words, clock.now());
  const itemReader = createItemReader(db, request, grams[0]);
  let page: SearchPage = { items: [], cursor: request.cursor };
  if (grams.length <= 1) return fillPage(page, itemReader, isMatch, SEARCH_READ_CAP);

  let maxCandidateCount = SEARCH_READ_CAP;
  if (words.length === 1) {
    // A word's rarest gram seldom occurs without the word, so the cheaper reader usually fills the page.
    page = await fillPage(page, itemReader, isMatch, SEARCH_PAGE_SIZE);
    if (page.items.length === SEARCH_PAGE_SIZE || page.cursor === null) return page;
    maxCandidateCount -= SEARCH_PAGE_SIZE;
  }
  const reader = (await hasEntriesForAllItems(db))
    ? createEntryReader(db, request, grams)
    : itemReader;
  return fillPage(page, reader, isMatch, maxCandidateCount);
};
