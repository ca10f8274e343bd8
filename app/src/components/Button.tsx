import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const fills = StyleSheet.create({
  /** Amber: one a screen. */
  primary: { backgroundColor: colors.amber },
  dark: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  quiet: {},
  danger: { backgroundColor: colors.danger },
});

type Variant = keyof typeof fills;

const inks: Record<Variant, string> = {
  primary: colors.text,
  dark: colors.textInverse,
  secondary: colors.text,
  quiet: colors.textSoft,
  danger: colors.textInverse,
};

export interface ButtonProps extends Pick<
  TouchableProps,
  'style' | 'aria-label' | 'aria-expanded'
> {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  small?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and takes no further tap. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small,
  icon: Icon,
  disabled,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const ink = disabled ? colors.textMuted : inks[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      pressedStyle={variant === 'primary' ? styles.pressedPrimary : undefined}
      style={[
        styles.button,
        small && styles.small,
        fills[variant],
        disabled && variant !== 'quiet' && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {Icon && !busy && <Icon size={small ? size.smallIcon : 20} color={ink} />}
      <Text variant={small ? 'control' : 'strong'} center style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  pressedPrimary: { backgroundColor: colors.amberPressed },
  disabled: { backgroundColor: colors.inset, borderColor: colors.inset },
});
