import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme';

const STEP = 2.5;
const MAX_SCALE = 5;

interface Props {
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Keeps an enlarged picture's edge from coming into the frame. */
function within(offset: number, length: number, scale: number): number {
  'worklet';
  const reach = (length * (scale - 1)) / 2;
  return clamp(offset, -reach, reach);
}

/** Pinch or tap twice to zoom, and drag to look around. */
export function Zoomable({ zoomed, onZoom, children }: Props) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    const ease = (value: number) => withTiming(value, { duration: motion.normal });
    if (zoomed && scale.get() === 1) scale.set(ease(STEP));
    if (zoomed) return;
    scale.set(ease(1));
    x.set(ease(0));
    y.set(ease(0));
  }, [zoomed, scale, x, y]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, width, scale.get()));
      y.set(within(y.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(onZoom, !zoomed));

  const lens = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, scale.get()) },
      { translateY: within(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={zoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.picture, lens]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
});
