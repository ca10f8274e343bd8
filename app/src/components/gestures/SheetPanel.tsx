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
import { colors, motion, radius, space, useIsWide } from '../../theme';
import { Scroller } from '../Scroller';
import type { SheetProps } from '../Sheet';
import { Overlay } from './Overlay';
import { SheetHandle, SheetHandleContext } from './SheetHandle';

const MAX_WIDTH = 520;
/** The handle with a two-line title, and a strip of the screen behind. */
const HEADROOM = 112;
const SLIDE = { duration: motion.normal };

export function SheetPanel({ title, onClose, footer, dismissible = true, children }: SheetProps) {
  const Frame = useIsWide() ? Centred : Rising;
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetHandleContext value={{ title, onClose }}>
        <Frame onClose={onClose} dismissible={dismissible}>
          <Body footer={footer}>{children}</Body>
        </Frame>
      </SheetHandleContext>
    </Overlay>
  );
}

function Body({ footer, children }: Pick<SheetProps, 'footer' | 'children'>) {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrolls = contentHeight > height + 1;
  return (
    <>
      <Scroller
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, full) => setContentHeight(full)}
        contentContainerStyle={styles.body}
      >
        {children}
      </Scroller>
      {footer ? <View style={[styles.footer, scrolls && styles.ruled]}>{footer}</View> : null}
    </>
  );
}

type FrameProps = Pick<SheetProps, 'onClose' | 'dismissible' | 'children'>;

/** Screen readers and keyboards have the Close button instead. */
const Outside = ({ onPress }: { onPress: () => void }) => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    onPress={onPress}
    style={[StyleSheet.absoluteFill, styles.outside]}
  />
);

function Centred({ onClose, dismissible, children }: FrameProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.middle}>
      <Outside onPress={() => dismissible && onClose()} />
      <View style={styles.dialog}>
        <SheetHandle />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

function Rising({ onClose, dismissible, children }: FrameProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Outside onPress={() => dismissible && sheet.current?.close()} />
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
          <BottomSheet
            ref={sheet}
            // Otherwise it is clipped by a box that a browser scrolls when the focus comes early.
            detached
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
            style={styles.sheet}
          >
            <BottomSheetView>
              <View
                style={[
                  styles.panel,
                  { maxHeight: room - insets.top - HEADROOM, paddingBottom: insets.bottom },
                ]}
              >
                {children}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  outside: { backgroundColor: colors.scrim, outlineWidth: 0, outlineStyle: 'solid' },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: MAX_WIDTH,
    maxHeight: '86%',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  panel: { backgroundColor: colors.card },
  body: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.card,
  },
  ruled: { borderColor: colors.line },
});
