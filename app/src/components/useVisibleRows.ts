import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { Pages, Row } from '../api';

/** Reports the ids of the rows in the viewport to `pages`. Returns a list's `onViewableItemsChanged`. */
export function useVisibleRows<T extends Row>({ data, setVisibleIds }: Pages<T>) {
  const visibleIndexes = useRef<number[]>([]);
  const reportVisibleIds = useCallback(() => {
    setVisibleIds?.(visibleIndexes.current.flatMap((index) => data?.[index]?.id ?? []));
  }, [data, setVisibleIds]);

  // FlashList tracks indexes, so it reports nothing when other rows move into the visible ones.
  useEffect(reportVisibleIds, [reportVisibleIds]);

  return ({ viewableItems }: { viewableItems: ViewToken<T>[] }) => {
    visibleIndexes.current = viewableItems.flatMap(({ index }) => index ?? []);
    reportVisibleIds();
  };
}
