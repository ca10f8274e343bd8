import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenOffsetContext, useIsPushed, usePageTitle } from '../shell/screenContext';
import { colors, layout, space, useIsWide } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';
import { useRefresh } from './useRefresh';

const columns = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: layout.content },
  form: { alignSelf: 'center', width: '100%', maxWidth: layout.form },
});

interface Props extends ScreenHeaderProps {
  width?: keyof typeof columns;
  /** False for a body that scrolls by itself, such as a `PagedList`. It then has no gutter. */
  scroll?: boolean;
  /** Whether the body has the gutter, and a gap between its children. */
  padded?: boolean;
  /** Stays in view under the body and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => void;
  children?: ReactNode;
}

export function Screen({
  width = 'content',
  scroll = true,
  padded = scroll,
  footer,
  onRefresh,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // On a phone the tab bar keeps a tab's screen clear of the home bar.
  const bottom = useIsPushed() || isWide ? insets.bottom : 0;
  // The keyboard covers the home bar, so the `bottom` inset may slide under it.
  const keyboardOffset = use(ScreenOffsetContext) - bottom;
  const refresh = useRefresh(onRefresh);
  usePageTitle(header.title);

  const frame = {
    paddingTop: insets.top + (isWide ? space.md : 0),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const body = [columns[width], padded && styles.padded, !footer && { marginBottom: bottom }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, frame]}
    >
      <View style={columns[width]}>
        <ScreenHeader {...header} />
      </View>
      {scroll ? (
        <Scroller
          contentContainerStyle={[body, styles.scrolling]}
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
        >
          {children}
        </Scroller>
      ) : (
        <View style={[styles.fill, body]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[columns[width], styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  padded: { gap: space.xl, paddingHorizontal: space.gutter, paddingTop: space.sm },
  scrolling: { paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
