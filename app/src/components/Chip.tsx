import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, useIsWide } from '../theme';
import { CountBadge } from './CountBadge';
import { HorizontalScroller } from './HorizontalScroller';
import { Text } from './Text';
import { switchedOn, Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'aria-label' | 'disabled'> {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  /** A cross or a chevron after the label. */
  trailingIcon?: LucideIcon;
  /** How many things wait behind it. */
  count?: number;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'button',
  icon: Icon,
  trailingIcon: TrailingIcon,
  count = 0,
  ...rest
}: Props) {
  const ink = selected ? colors.textInverse : colors.text;
  const state = role === 'button' ? switchedOn(selected) : { 'aria-checked': selected === true };
  return (
    <Touchable role={role} {...state} {...rest} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected, rest.disabled && styles.disabled]}>
        {Icon && <Icon size={size.smallIcon} color={ink} />}
        <Text
          variant="control"
          tone={selected ? 'inverse' : 'main'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <CountBadge count={count} />
        {TrailingIcon && <TrailingIcon size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll horizontally, unless `wrap` is set or the screen is wide. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  // A mouse cannot swipe.
  if (useIsWide() || wrap) return <View style={styles.wrapping}>{children}</View>;
  return <HorizontalScroller gap={space.sm}>{children}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    maxWidth: 280,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
