import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { useIsFocused } from '../shell/screenContext';
import { SCROLLER_TAB_INDEX } from './Scroller';

type Props<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T> | null> };

/** Among the rows a place goes by its row, since the heights of those above are only estimates. */
type Place = { offset: number } | { index: number; viewOffset: number };

function placeAt<T>(list: FlashListRef<T>, offset: number): Place {
  if (offset <= list.getFirstItemOffset()) return { offset };
  const index = Math.max(0, list.getFirstVisibleIndex());
  return {
    index,
    viewOffset: offset - list.getFirstItemOffset() - (list.getLayout(index)?.y ?? 0),
  };
}

/**
 * Under another screen a browser measures every cell as 0 high, and FlashList then draws them all.
 * So the list exists only while its screen is in view, and comes back to where it was.
 */
export function RecycledList<T>({ ref, onScroll, ...rest }: Props<T>) {
  const [list, setList] = useState<FlashListRef<T> | null>(null);
  const place = useRef<Place>({ offset: 0 });
  useImperativeHandle<typeof list, typeof list>(ref, () => list, [list]);
  useLayoutEffect(() => {
    if ('offset' in place.current && place.current.offset > 0)
      list?.scrollToOffset({ ...place.current, animated: false });
  }, [list]);
  if (!useIsFocused()) return null;

  return (
    <FlashList
      {...rest}
      ref={setList}
      tabIndex={SCROLLER_TAB_INDEX}
      onScroll={(event) => {
        const offset = event.nativeEvent.contentOffset.y;
        place.current = list && rest.data?.length ? placeAt(list, offset) : { offset };
        onScroll?.(event);
      }}
      onLoad={() => 'index' in place.current && list?.scrollToIndex(place.current)}
    />
  );
}
