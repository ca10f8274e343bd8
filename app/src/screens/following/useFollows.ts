import type { Follow } from '@danchu/domain';
import { useMemo, useState } from 'react';
import { usePages, type Pages } from '../../api';
import { followsBy } from '../../api/queries/wardrobes';
import { useSession } from '../../session';
import { useIsFocused } from '../../shell/screenContext';

/** Rows that are shown keep their place, whether their follow has ended or begun again. */
function keepInPlace(shown: Follow[], current: Follow[]): Follow[] {
  const rows = new Map(shown.map((follow) => [follow.id, follow]));
  for (const follow of current)
    rows.set(follow.id, { ...follow, createdAt: (rows.get(follow.id) ?? follow).createdAt });
  return [...rows.values()].sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}

/** The member's follows. One that ends stays until the screen is left, so a slip can be undone. */
export function useFollows(): Pages<Follow> {
  const { status, account } = useSession();
  const isFocused = useIsFocused();
  const pages = usePages(account && followsBy(account.id), { live: true, keep: true });
  // The pages rest while the screen is out of view, and the account does not.
  const current = useMemo(
    () => pages.data?.filter((follow) => account?.followedIds.includes(follow.influencerId)) ?? [],
    [pages.data, account],
  );

  const [last, setLast] = useState({ follows: current, isFocused, rows: current });
  if (last.follows !== current || last.isFocused !== isFocused)
    setLast({
      follows: current,
      isFocused,
      rows: keepInPlace(isFocused ? last.rows : [], current),
    });

  const isGuest = status !== 'unknown' && !account;
  if (!isGuest && pages.status !== 'ready') return pages;
  const isBehind = last.rows.length === 0 && Boolean(account?.followedIds.length);
  return isBehind
    ? { ...pages, status: 'loading', data: undefined }
    : { ...pages, status: 'ready', data: last.rows };
}
