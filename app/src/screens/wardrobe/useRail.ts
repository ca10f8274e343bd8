import type { Item, User } from '@danchu/domain';
import { useMemo } from 'react';
import { usePages, useRead, type Pages } from '../../api';
import { piecesById, piecesOn, type Rail, type RailFilters } from '../../api/queries/wardrobes';

export const NO_FILTERS: RailFilters = { category: null, sizeKey: null, sort: 'newest' };

const LIVE = { live: true, keep: true };

function pinnedFirst(pieces: Item[], pinned: Item[], pinnedIds: string[]): Item[] {
  const known = [...pieces, ...pinned];
  return [
    ...pinnedIds.flatMap((pinnedId) => known.find(({ id }) => id === pinnedId) ?? []),
    ...pieces.filter(({ id }) => !pinnedIds.includes(id)),
  ];
}

/** `whole` is the rail as its owner hung it, and stays loaded while `shown` is narrowed or sorted. */
export function useRail(
  { id, wardrobe: { pinnedItemIds } }: User,
  rail: Rail | null,
  filters: RailFilters,
): { whole: Pages<Item>; shown: Pages<Item> } {
  const isAsHung = !filters.category && !filters.sizeKey && filters.sort === NO_FILTERS.sort;
  const newest = usePages(rail && piecesOn(id, rail, NO_FILTERS), LIVE);
  const narrowed = usePages(rail && !isAsHung ? piecesOn(id, rail, filters) : null, { live: true });
  const hasPins = rail !== null && pinnedItemIds.length > 0;
  const pinned = useRead(hasPins ? piecesById(pinnedItemIds) : null, LIVE).data;

  const data = useMemo(() => {
    const onRail = pinned?.filter(({ state }) => (state === 'sold') === (rail === 'sold')) ?? [];
    return newest.data && pinnedFirst(newest.data, onRail, pinnedItemIds);
  }, [newest.data, pinned, pinnedItemIds, rail]);

  const whole: Pages<Item> = data ? { ...newest, status: 'ready', data } : newest;
  return { whole, shown: isAsHung ? whole : narrowed };
}
