import { StyleSheet, View } from 'react-native';
import { usePages } from '../../api';
import { marketsOf } from '../../api/queries/markets';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { useMyId } from '../../session';
import { space } from '../../theme';
import { MarketRow } from './MarketRow';
import { MarketShelf } from './MarketShelf';

/** A seller's markets, latest first. Their owner also sees drafts and those called off. */
export function WardrobeMarkets({ sellerId }: { sellerId: string }) {
  const t = useText(marketCardText);
  const asOwner = useMyId() === sellerId;
  const pages = usePages(marketsOf(sellerId, { asOwner }), { live: true, keep: true });
  if (!pages.data?.length) return null;
  return (
    <View role="region" aria-label={t('markets')} style={styles.shelf}>
      <MarketShelf markets={pages.data} pages={pages} card={MarketRow} />
    </View>
  );
}

const styles = StyleSheet.create({ shelf: { gap: space.md } });
