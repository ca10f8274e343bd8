import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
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

/** A browser calls a button that is on "pressed"; a phone calls it "selected". */
export const switchedOn = (isOn: boolean | undefined) => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn,
});

/** react-native-web lets the space bar press a button, but not a checkbox, radio or switch. */
const tickedBySpace = ({ onPress, disabled }: TouchableProps): object => ({
  onKeyDown(event: GestureResponderEvent & { key?: string }) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  },
});

/** Anything that can be tapped: a button to screen readers, and dimmed under the finger. */
export function Touchable({ style, pressedStyle = styles.pressed, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      {...('aria-checked' in rest && tickedBySpace(rest))}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
