import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  pages: ReactNode[];
  index: number;
  onChange: (index: number) => void;
  locked?: boolean;
}

export function Pager({ pages, index, onChange, locked }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const shown = useRef(index);
  useEffect(() => {
    if (shown.current !== index) pager.current?.setPageWithoutAnimation(index);
  }, [index]);

  return (
    <PagerView
      ref={pager}
      initialPage={index}
      scrollEnabled={!locked}
      onPageSelected={({ nativeEvent: { position } }) => {
        shown.current = position;
        onChange(position);
      }}
      style={StyleSheet.absoluteFill}
    >
      {pages.map((page, position) => (
        <View key={position} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
