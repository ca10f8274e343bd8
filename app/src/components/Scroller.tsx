import { createContext, use, useCallback, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space, useReducedMotion } from '../theme';

/** A tab stop in a browser, so that a keyboard can scroll what holds no control. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

const RevealContext = createContext<((part: View | null) => void) | null>(null);

/** Scrolls a part of the screen into view, such as the first field with an error. */
export const useReveal = () => use(RevealContext);

/** The scrolling body of a screen or sheet. A tap reaches its buttons while the keyboard is up. */
export function Scroller({ contentContainerStyle, children, ...rest }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const reveal = useCallback((part: View | null) => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: top - space.lg, animated: !useReducedMotion.getState() }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      {...rest}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentContainerStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
