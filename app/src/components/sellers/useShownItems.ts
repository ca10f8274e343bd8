import type { User } from '@danchu/domain';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchOnce, queryClient } from '../../api';
import { sellerById } from '../../api/queries/trust';
import { useAccount } from '../../session';

/** Looks at the profile that a tile reads, and so costs no read for rows that are never drawn. */
function knownProfile(sellerId: string) {
  const description = sellerById(sellerId);
  return { queryKey: [description], queryFn: () => fetchOnce(description), enabled: false };
}

const suspendedAmong = (profiles: { data?: User | null }[]) =>
  profiles.flatMap(({ data }) => (data?.record.suspended ? [data.id] : []));

/** Leaves out what belongs to sellers who are suspended, or whom the member has blocked. */
export function useShownItems<T extends { sellerId: string }>(items: T[]): T[] {
  const blockedIds = useAccount()?.blockedIds;
  const queries = useMemo(
    () => [...new Set(items.map(({ sellerId }) => sellerId))].map(knownProfile),
    [items],
  );
  const suspendedIds = useQueries({ queries, combine: suspendedAmong }, queryClient);

  return useMemo(() => {
    const dropped = new Set([...suspendedIds, ...(blockedIds ?? [])]);
    const shown = items.filter(({ sellerId }) => !dropped.has(sellerId));
    return shown.length === items.length ? items : shown;
  }, [items, suspendedIds, blockedIds]);
}
