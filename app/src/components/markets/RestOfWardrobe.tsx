import { isAwaitingMarket, type Item } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { serverNow, useRead } from '../../api';
import { stillOnSaleBy } from '../../api/queries/markets';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { HorizontalScroller } from '../HorizontalScroller';
import { ItemTile } from '../items/ItemTile';
import { Section } from '../Section';

/** What a seller still has, live, with what can be bought at once first. */
export function RestOfWardrobe({ missed, onOpen }: { missed: Item; onOpen: () => void }) {
  const t = useText(marketCardText);
  const onSale = useRead(stillOnSaleBy(missed.sellerId), { live: true });
  const getSortRank = (item: Item) => Number(isAwaitingMarket(item, serverNow()));
  const others = onSale.data
    ?.filter(({ id }) => id !== missed.id)
    .sort((a, b) => getSortRank(a) - getSortRank(b));
  if (!others?.length) return null;
  return (
    <Section title={t('stillHere')}>
      <HorizontalScroller showsHorizontalScrollIndicator>
        {others.map((item) => (
          <View key={item.id} style={styles.tile}>
            <ItemTile item={item} hideSeller onOpen={onOpen} />
          </View>
        ))}
      </HorizontalScroller>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: 124 },
});
