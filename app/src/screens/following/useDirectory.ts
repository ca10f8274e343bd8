import type { User } from '@danchu/domain';
import { useEffect, useState } from 'react';
import { call, shareRows, useFetchedPages, type FetchedPage, type Pages } from '../../api';
import { useSession } from '../../session';

const TYPING_PAUSE = 250;

async function findPage(
  text: string,
  from: string | undefined,
): Promise<FetchedPage<User, string>> {
  const { influencers, cursor } = await call('wardrobes', 'findInfluencers', {
    text,
    cursor: from,
  });
  const blockedIds = useSession.getState().account?.blockedIds ?? [];
  const rows = shareRows('users', influencers).filter(({ id }) => !blockedIds.includes(id));
  // A call that reached its cap on reads may have found no one yet.
  return rows.length === 0 && cursor ? findPage(text, cursor) : { rows, cursor };
}

/** The influencers that match what is typed, asked for once the typing pauses. */
export function useDirectory(typed: string): Pages<User> {
  const [text, setText] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return useFetchedPages<User, string>({ collection: 'users', text }, (cursor) =>
    findPage(text, cursor),
  );
}
