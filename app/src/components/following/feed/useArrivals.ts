import type { Item } from '@danchu/domain';
import { useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Pages } from '../../../api';
import { isAtOrAbove, type Position } from './stretches';

const SCROLLED_FROM = 120;

/** Once the list is scrolled, newer pieces wait, so that no tile moves under a thumb. */
export function useArrivals(feed: Pages<Item>) {
  const [top, setTop] = useState<Position | null>(null);
  const all = feed.data;
  const newest = all?.[0] ?? null;
  const shown = useMemo(() => {
    const older = top && all?.filter((piece) => isAtOrAbove(top, piece));
    return older?.length ? older : all;
  }, [all, top]);

  return {
    pages: feed.status === 'ready' && shown ? { ...feed, data: shown } : feed,
    areWaiting: shown?.length !== all?.length,
    reveal: () => setTop(newest),
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const isScrolled = nativeEvent.contentOffset.y > SCROLLED_FROM;
      setTop((held) => (isScrolled ? (held ?? newest) : null));
    },
  };
}
