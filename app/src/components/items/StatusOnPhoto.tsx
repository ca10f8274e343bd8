import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { tileText } from '../../i18n/text/tiles';
import { colors, radius, space } from '../../theme';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useItemStatus } from './useItemStatus';

interface Props {
  item: Item;
  /** Leaves a sold item's photo clear, where people have come to look at it. */
  undimmed?: boolean;
  /** Omits the opening time, which does not fit on a thumbnail. */
  compact?: boolean;
}

/** Why an item cannot be bought now, written over its photo. */
export function StatusOnPhoto({ item, undimmed, compact }: Props) {
  const t = useText(tileText);
  const format = useFormat();
  const status = useItemStatus(item);
  if (status === 'active') return null;
  if (status === 'sold' && !undimmed) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.sold]}>
        <View style={[StyleSheet.absoluteFill, styles.soldOverlay]} />
        <View style={styles.soldLabel}>
          <Text variant="captionStrong" tone="inverse" center>
            {t('sold')}
          </Text>
        </View>
      </View>
    );
  }
  const opening = item.opensAt
    ? { day: format.shortDay(item.opensAt), time: format.time(item.opensAt) }
    : undefined;
  return (
    <Tag
      label={compact && status === 'opening' ? t('openingSoon') : t(status, opening)}
      tone={status === 'opening' ? 'onPhoto' : 'dark'}
      style={[styles.tag, undimmed && styles.inGutter]}
    />
  );
}

const styles = StyleSheet.create({
  sold: { alignItems: 'center', justifyContent: 'center' },
  soldOverlay: { backgroundColor: colors.inset, opacity: 0.55 },
  soldLabel: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  tag: { position: 'absolute', left: space.sm, bottom: space.sm, maxWidth: '90%' },
  inGutter: { left: space.gutter, bottom: space.md },
});
