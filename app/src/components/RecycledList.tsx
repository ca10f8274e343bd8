import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTabReselect } from '../shell/tabReselect';

export type ListHandle<T> = FlashListRef<T>;

type Props<T> = FlashListProps<T> & { ref?: Ref<ListHandle<T> | null> };

/** Dragging the list dismisses the keyboard, and a second tap on its tab scrolls it to the top. */
export function RecycledList<T>({ ref, ...rest }: Props<T>) {
  const list = useRef<ListHandle<T>>(null);
  useImperativeHandle<typeof list.current, typeof list.current>(ref, () => list.current);
  useTabReselect(() => list.current?.scrollToTop({ animated: true }));
  return <FlashList keyboardDismissMode="on-drag" {...rest} ref={list} />;
}
