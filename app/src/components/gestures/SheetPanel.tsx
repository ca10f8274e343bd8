import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, space } from '../../theme';
import { Scroller } from '../Scroller';
import type { SheetProps } from '../Sheet';
import { Overlay } from './Overlay';
import { SheetHandle, SheetHandleContext } from './SheetHandle';

const MAX_WIDTH = 560;
/** The handle with a two-line title, and a strip of the screen behind. */
const HEADROOM = 112;
const SLIDE = { duration: motion.normal };

export function SheetPanel({ title, onClose, footer, dismissible = true, children }: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  const slideAway = () => dismissible && sheet.current?.close();

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={slideAway} style={styles.outside} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.column}
      >
        <View
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
          style={styles.column}
        >
          <SheetHandleContext value={{ title, onClose }}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animatedIndex={index}
              animationConfigs={SLIDE}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              enablePanDownToClose={dismissible}
              onClose={onClose}
            >
              <BottomSheetView>
                <View
                  style={[
                    styles.panel,
                    { maxHeight: room - insets.top - HEADROOM, paddingBottom: insets.bottom },
                  ]}
                >
                  <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
                  {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
              </BottomSheetView>
            </BottomSheet>
          </SheetHandleContext>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  outside: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    pointerEvents: 'box-none',
  },
  panel: { backgroundColor: colors.card },
  body: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
