import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { useIsFocused } from '../shell/screenContext';
import { SCROLLER_TAB_INDEX } from './Scroller';

type Props<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T> | null> };

/** Below the header a position is relative to a row, because unmeasured row heights are estimates. */
type ScrollPosition = { offset: number } | { index: number; viewOffset: number };

function getScrollPosition<T>(list: FlashListRef<T>, offset: number): ScrollPosition {
  if (offset <= list.getFirstItemOffset()) return { offset };
  const index = Math.max(0, list.getFirstVisibleIndex());
  return {
    index,
    viewOffset: offset - list.getFirstItemOffset() - (list.getLayout(index)?.y ?? 0),
  };
}

/**
 * A browser measures every cell of a covered screen as 0 px high, and FlashList then renders them all.
 * So the list is mounted only while its screen is focused, and restores its scroll position.
 */
export function RecycledList<T>({ ref, onScroll, ...rest }: Props<T>) {
  const [list, setList] = useState<FlashListRef<T> | null>(null);
  const [savedPosition, setSavedPosition] = useState<ScrollPosition | null>(null);
  const currentPosition = useRef<ScrollPosition>({ offset: 0 });
  const isFocused = useIsFocused();
  useImperativeHandle<typeof list, typeof list>(ref, () => list, [list]);

  useLayoutEffect(() => {
    if (!isFocused) setSavedPosition(currentPosition.current);
  }, [isFocused]);

  useLayoutEffect(() => {
    if (savedPosition && 'offset' in savedPosition)
      list?.scrollToOffset({ ...savedPosition, animated: false });
  }, [list, savedPosition]);

  if (!isFocused) return null;

  const rowCount = rest.data?.length ?? 0;
  const savedRow =
    savedPosition && 'index' in savedPosition && savedPosition.index < rowCount
      ? savedPosition
      : null;

  // `initialScrollIndex` renders only the saved row's viewport, but takes no `viewOffset`. FlashList
  // reapplies it from a zero-delay timer while the prop is set, so clear it and scroll after that timer.
  function restoreViewOffset() {
    setSavedPosition(null);
    if (savedRow) setTimeout(() => list?.scrollToIndex(savedRow));
  }

  return (
    <FlashList
      {...rest}
      ref={setList}
      tabIndex={SCROLLER_TAB_INDEX}
      initialScrollIndex={savedRow?.index}
      onLoad={restoreViewOffset}
      onScroll={(event) => {
        const offset = event.nativeEvent.contentOffset.y;
        currentPosition.current =
          list && rowCount > 0 ? getScrollPosition(list, offset) : { offset };
        onScroll?.(event);
      }}
    />
  );
}
