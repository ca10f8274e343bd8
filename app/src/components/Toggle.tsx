import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { animateTo, colors, motion, radius, size, space } from '../theme';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

const KNOB = 24;
const TRAVEL = 20;

/** A labelled row, all of which switches. */
export function Toggle({ label, caption, value, onChange, disabled }: SwitchProps) {
  const [translateX] = useState(() => new Animated.Value(value ? TRAVEL : 0));
  useEffect(() => {
    const slide = animateTo(translateX, value ? TRAVEL : 0, motion.quick);
    slide.start();
    return () => slide.stop();
  }, [translateX, value]);

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel label={label} caption={caption} />
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.control,
    paddingVertical: space.sm,
  },
  track: {
    padding: 3,
    paddingRight: 3 + TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  on: { backgroundColor: colors.text },
  disabled: { opacity: 0.45 },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.strongLine,
  },
});
