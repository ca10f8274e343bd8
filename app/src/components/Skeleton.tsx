import { useEffect, useState } from 'react';
import { Animated, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { animateTo, colors, radius, useReducedMotion } from '../theme';

const BREATH = 800;

/** The shape of something that is loading. Size it with `style`. */
export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();

  useEffect(() => {
    if (still) return;
    const breathing = Animated.loop(
      Animated.sequence([animateTo(opacity, 0.5, BREATH), animateTo(opacity, 1, BREATH)]),
    );
    breathing.start();
    return () => breathing.stop();
  }, [opacity, still]);

  return <Animated.View aria-hidden style={[styles.shape, style, { opacity }]} />;
}

const styles = StyleSheet.create({
  shape: { minHeight: 12, borderRadius: radius.chip, backgroundColor: colors.inset },
});
