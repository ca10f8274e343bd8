import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { PagerProps } from './Pager';

/** react-native-pager-view has no web version. */
export function Pager({ pages, index, onChange, locked }: PagerProps) {
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef<number>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  useLayoutEffect(() => {
    // A swipe settles by itself; scrolling too would snatch it from the finger.
    if (swipedTo.current !== index)
      scroller.current?.scrollTo({ x: index * frame.width, animated: false });
    swipedTo.current = null;
  }, [index, frame.width]);

  const followSwipe: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const position = Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width);
    if (Number.isNaN(position) || position === index) return;
    swipedTo.current = position;
    onChange(position);
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      tabIndex={0}
      scrollEnabled={!locked}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={followSwipe}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
      style={StyleSheet.absoluteFill}
    >
      {pages.map((page, position) => (
        <View key={position} style={frame}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
