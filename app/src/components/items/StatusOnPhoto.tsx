import type { Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { tileText } from '../../i18n/text/tiles';
import { colors, space } from '../../theme';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { useItemStatus } from './useItemStatus';

interface Props {
  item: Item;
  /** Leaves a sold item's photo clear, where people have come to look at it. */
  undimmed?: boolean;
}

/** Why an item cannot be bought now, written over its photo. */
export function StatusOnPhoto({ item, undimmed }: Props) {
  const t = useText(tileText);
  const format = useFormat();
  const status = useItemStatus(item);
  if (status === 'active') return null;
  if (status === 'sold' && !undimmed) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.sold]}>
        <Text variant="strong" tone="inverse" center>
          {t('sold')}
        </Text>
      </View>
    );
  }
  const opening = item.opensAt
    ? { day: format.shortDay(item.opensAt), time: format.time(item.opensAt) }
    : undefined;
  return (
    <Tag
      label={t(status, opening)}
      tone={status === 'opening' ? 'onPhoto' : 'dark'}
      style={[styles.tag, undimmed && styles.inGutter]}
    />
  );
}

const styles = StyleSheet.create({
  sold: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  tag: { position: 'absolute', left: space.sm, bottom: space.sm, maxWidth: '90%' },
  inGutter: { left: space.gutter, bottom: space.md },
});
