import type { User } from '@danchu/domain';
import { useEffect, useState } from 'react';
import { call, shareRows, useFetchedPages, type FetchedPage, type Pages } from '../../api';
import { useAccount } from '../../session';

const DEBOUNCE_DELAY = 250;

async function fetchPage(
  text: string,
  blockedIds: string[],
  startCursor: string | undefined,
): Promise<FetchedPage<User, string>> {
  const { influencers, cursor } = await call('wardrobes', 'findInfluencers', {
    text,
    cursor: startCursor,
  });
  const rows = shareRows('users', influencers).filter(({ id }) => !blockedIds.includes(id));
  // A call that reached its cap on reads may have found no one yet.
  return rows.length === 0 && cursor ? fetchPage(text, blockedIds, cursor) : { rows, cursor };
}

/** The influencers that match the debounced `typed`, without those the member has blocked. */
export function useDirectory(typed: string): Pages<User> {
  const blockedIds = useAccount()?.blockedIds ?? [];
  const [text, setText] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), DEBOUNCE_DELAY);
    return () => clearTimeout(timer);
  }, [typed]);
  return useFetchedPages<User, string>({ collection: 'users', text, blockedIds }, (cursor) =>
    fetchPage(text, blockedIds, cursor),
  );
}
