import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useIsFocused } from '../shell/screenContext';
import { SCROLLER_TAB_INDEX } from './Scroller';

type Props<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T> | null> };

/**
 * Under another screen a browser measures every cell as 0 high, and FlashList then draws them all.
 * So the list exists only while its screen is in view, and comes back to the row it was on.
 */
export function RecycledList<T>({ ref, onScroll, ...rest }: Props<T>) {
  const [list, setList] = useState<FlashListRef<T> | null>(null);
  const place = useRef<{ index: number; viewOffset: number }>(null);
  useImperativeHandle<typeof list, typeof list>(ref, () => list, [list]);
  if (!useIsFocused()) return null;

  const notePlace: Props<T>['onScroll'] = (event) => {
    onScroll?.(event);
    if (!list || !rest.data?.length) return;
    const index = Math.max(0, list.getFirstVisibleIndex());
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    const { y } = event.nativeEvent.contentOffset;
    place.current = y > 0 ? { index, viewOffset: y - rowTop } : null;
  };

  return (
    <FlashList
      {...rest}
      ref={setList}
      tabIndex={SCROLLER_TAB_INDEX}
      onScroll={notePlace}
      onLoad={() => place.current && list?.scrollToIndex(place.current)}
    />
  );
}
