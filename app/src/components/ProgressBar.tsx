import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../theme';

const fills = StyleSheet.create({
  dark: { backgroundColor: colors.text },
  amber: { backgroundColor: colors.amber },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
});

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  tone?: keyof typeof fills;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, label, tone = 'dark', style }: Props) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, fills[tone], { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line },
  bar: { height: '100%', borderRadius: radius.pill },
});
