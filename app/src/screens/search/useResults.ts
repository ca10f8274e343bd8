import {
  MAX_SEARCH_LENGTH,
  MINUTE,
  SEARCH_PAGE_SIZE,
  type Item,
  type SearchRequest,
} from '@danchu/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { call, serverNow, shareRows, useFetchedPages, type Pages } from '../../api';
import { useIsFocused } from '../../shell/screenContext';

/** How many calls in a row may meet the read cap before the member is asked. */
const CALLS_PER_ROUND = 5;

/** The first letter of a syllable that is still being typed, as in 샤넬ㄱ. */
const UNFINISHED_SYLLABLE = /(?<=[가-힣 ])[ㄱ-ㅎ]$/;

const askedText = (typed: string) =>
  typed.replace(UNFINISHED_SYLLABLE, '').trim().normalize('NFC').slice(0, MAX_SEARCH_LENGTH);

/** Search's pages. Each round goes on by itself until it has found a page's worth, or pauses. */
export function useResults(search: SearchRequest) {
  const request = { ...search, text: askedText(search.text) };
  const fetchedAt = useRef(0);
  const fetched = useFetchedPages<Item, string>({ collection: 'items', request }, async (after) => {
    const { items, cursor } = await call('items', 'search', { ...request, cursor: after });
    fetchedAt.current = serverNow().getTime();
    return { rows: shareRows('items', items), cursor };
  });

  const key = JSON.stringify(request);
  const now = { key, calls: fetched.pageCount, found: fetched.data?.length ?? 0 };
  const [roundStart, startRound] = useState({ key, calls: 0, found: 0 });
  if (roundStart.key !== key) startRound({ key, calls: 0, found: 0 });

  const wantsMore =
    fetched.hasMore && !fetched.moreError && now.found - roundStart.found < SEARCH_PAGE_SIZE;
  const isPaused = wantsMore && now.calls - roundStart.calls >= CALLS_PER_ROUND;
  const goOn = useEffectEvent(fetched.loadMore);
  useEffect(() => {
    if (wantsMore && !isPaused) goOn();
  }, [wantsMore, isPaused, now.calls]);

  // Past the first page, a reload on return would move what the member was looking at.
  const reloadIfOld = useEffectEvent(() => {
    if (now.calls === 1 && serverNow().getTime() - fetchedAt.current > MINUTE) void fetched.retry();
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) reloadIfOld();
  }, [isFocused]);

  const keepSearching = () => {
    startRound(now);
    fetched.loadMore();
  };
  const loadMore = () => {
    if (fetched.hasMore && !wantsMore) keepSearching();
  };
  const pages: Pages<Item> = { ...fetched, loadMore };
  return { pages, isPaused, keepSearching };
}
