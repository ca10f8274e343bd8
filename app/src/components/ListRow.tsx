import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../theme';
import { CountBadge } from './CountBadge';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  /** In place of the icon: an avatar or a photo. */
  leading?: ReactNode;
  value?: string;
  count?: number;
  /** A control of its own, beside what `onPress` covers. It takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  /** For a row that unfolds what is under it. */
  expanded?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  caption,
  icon: Icon,
  leading,
  value,
  count = 0,
  trailing,
  danger,
  expanded,
  onPress,
}: Props) {
  const FoldChevron = expanded ? ChevronUp : ChevronDown;
  const Chevron = expanded === undefined ? ChevronRight : FoldChevron;
  const content = (
    <>
      {Icon ? (
        <Icon size={size.icon} strokeWidth={1.8} color={danger ? colors.danger : colors.textSoft} />
      ) : (
        leading
      )}
      <RowLabel label={title} caption={caption} tone={danger ? 'danger' : 'main'} />
      {value ? (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      <CountBadge count={count} />
      {onPress && !trailing && <Chevron size={18} color={colors.strongLine} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-expanded={expanded} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.md,
  },
  value: { maxWidth: '50%' },
});
