import { createContext } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useFieldScroll, type FieldScroll } from './useFieldScroll';

/** A tab stop in a browser, so that a keyboard can scroll what holds no control. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export const FieldScrollContext = createContext<FieldScroll | null>(null);

type Props = Omit<ScrollViewProps, 'onScroll'>;

/** The scrolling body of a screen or sheet. A tap reaches its buttons while the keyboard is up. */
export function Scroller({ contentContainerStyle, onLayout, children, ...rest }: Props) {
  const { scrollViewRef, contentRef, fieldScroll } = useFieldScroll();
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={16}
      onScroll={(event) => fieldScroll.setScrollOffset(event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        fieldScroll.setViewportHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      {...rest}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentContainerStyle]}>
        <FieldScrollContext value={fieldScroll}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
