import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: a button to screen readers, and dimmed under the finger. */
export function Touchable({ style, pressedStyle = styles.pressed, ...rest }: TouchableProps) {
  return (
    <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && pressedStyle]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
