import { isAwaitingMarket, type Item } from '@danchu/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { serverNow, useRead } from '../../api';
import { stillOnSaleBy } from '../../api/queries/markets';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { space } from '../../theme';
import { ItemTile } from '../items/ItemTile';
import { Section } from '../Section';

/** What a seller still has, live, with what can be bought at once first. */
export function RestOfWardrobe({ missed, onOpen }: { missed: Item; onOpen: () => void }) {
  const t = useText(marketCardText);
  const onSale = useRead(stillOnSaleBy(missed.sellerId), { live: true });
  const wait = (item: Item) => Number(isAwaitingMarket(item, serverNow()));
  const others = onSale.data
    ?.filter(({ id }) => id !== missed.id)
    .sort((a, b) => wait(a) - wait(b));
  if (!others?.length) return null;
  return (
    <Section title={t('stillHere')}>
      <ScrollView horizontal style={styles.shelf} contentContainerStyle={styles.tiles}>
        {others.map((item) => (
          <View key={item.id} style={styles.tile}>
            <ItemTile item={item} hideSeller onOpen={onOpen} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -space.gutter },
  tiles: { gap: space.md, paddingHorizontal: space.gutter },
  tile: { width: 124 },
});
