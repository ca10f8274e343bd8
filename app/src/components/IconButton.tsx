import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { CountBadge } from './CountBadge';
import { switchedOn, Touchable, type TouchableProps } from './Touchable';

const discs = StyleSheet.create({
  plain: {},
  outlined: {
    width: size.touch,
    height: size.touch,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  onPhoto: { width: 36, height: 36, backgroundColor: colors.veil },
  onTile: { width: 30, height: 30, backgroundColor: colors.veil },
  onThumbnail: { width: 24, height: 24, backgroundColor: colors.veil },
});

const ICON_SIZES = {
  plain: size.icon,
  outlined: 20,
  onPhoto: 20,
  onTile: size.smallIcon,
  onThumbnail: 14,
};

interface Props extends Omit<TouchableProps, 'onPress'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof discs;
  color?: string;
  filled?: boolean;
  /** For a button that is on or off. */
  selected?: boolean;
  count?: number;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = colors.text,
  filled,
  selected,
  count = 0,
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      aria-label={label}
      {...switchedOn(selected)}
      {...rest}
      onPress={() => onPress()}
      style={[styles.target, rest.disabled && styles.disabled, style]}
    >
      <View style={[styles.disc, discs[variant]]}>
        <Icon size={ICON_SIZES[variant]} color={color} fill={filled ? color : 'none'} />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: space.xs, right: 2 },
});
