import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '../theme';

interface Props extends Pick<ScrollViewProps, 'children' | 'showsHorizontalScrollIndicator'> {
  gap?: number;
}

/** A row inside the gutter that extends to the screen's edges, to show that it scrolls. */
export function HorizontalScroller({ gap = space.md, ...rest }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter },
});
