import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../theme';
import { Text } from './Text';

const TONES = {
  neutral: { ink: colors.textSoft, fill: colors.inset },
  amber: { ink: colors.text, fill: colors.amberTint },
  success: { ink: colors.success, fill: colors.successTint },
  danger: { ink: colors.danger, fill: colors.dangerTint },
  dark: { ink: colors.textInverse, fill: colors.text },
  onPhoto: { ink: colors.text, fill: colors.veil },
};

export type TagTone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: TagTone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A state or a fact in a word or two. It cannot be tapped. */
export function Tag({ label, tone = 'neutral', icon: Icon, style }: Props) {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }, style]}>
      {Icon && <Icon size={12} strokeWidth={2.4} color={ink} />}
      <Text variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
