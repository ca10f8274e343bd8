import { MINUTE, type Item } from '@danchu/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../api';
import { useLike } from '../../components/items/useLike';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat, useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { useGo } from '../../shell/go';
import { colors, size, space } from '../../theme';

export function Summary({ item }: { item: Item }) {
  const t = useText(itemText);
  const format = useFormat();
  const go = useGo();
  const { brand, shippingFee } = item;
  const { count } = useLike(item);
  const age = format.timeAgo(item.listedAt, useNow(MINUTE));

  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Touchable
          aria-label={t('moreOfBrand', { brand })}
          onPress={() => go.to('Search', { brand })}
          style={styles.brand}
        >
          <Text variant="strong" numberOfLines={1} style={styles.shrink}>
            {brand}
          </Text>
          <ChevronRight size={size.smallIcon} color={colors.text} />
        </Touchable>
        <Text variant="caption" tone="muted">
          {count > 0 ? `${age} · ${t('likes', { count })}` : age}
        </Text>
      </View>
      <Text variant="heading" heading={1} selectable>
        {item.title}
      </Text>
      <View style={styles.price}>
        <Text variant="title">{format.won(item.price)}</Text>
        <Text variant="caption" tone="soft">
          {shippingFee > 0 ? t('shipping', { feeWon: shippingFee }) : t('freeShipping')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    marginVertical: -space.md,
  },
  brand: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: size.touch,
    minHeight: size.touch,
  },
  shrink: { flexShrink: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
