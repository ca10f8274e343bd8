import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { create } from 'zustand';

/** In milliseconds. Only opacity and transforms move. */
export const motion = { quick: 120, normal: 200, slow: 320 } as const;

export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});

/** Under reduced motion it arrives at once. */
export const animateTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration: useReducedMotion.getState() ? 0 : duration,
    useNativeDriver: Platform.OS !== 'web',
  });
