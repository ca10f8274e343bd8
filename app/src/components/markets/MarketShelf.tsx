import type { Market } from '@danchu/domain';
import type { ComponentType } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Pages } from '../../api';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { space, useIsWide } from '../../theme';
import { Button } from '../Button';
import { HorizontalScroller } from '../HorizontalScroller';

const MAX_CARD_WIDTH = 390;

interface Props {
  markets: Market[];
  pages: Pick<Pages<Market>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;
  card: ComponentType<{ market: Market }>;
}

/** Runs off the edge of a phone, and wraps in threes on a wide screen, where nobody can swipe. */
export function MarketShelf({ markets, pages, card: MarketCard }: Props) {
  const t = useText(marketCardText);
  const isWide = useIsWide();
  const room = useWindowDimensions().width - 2 * space.gutter;
  const width = Math.min(markets.length > 1 ? room - space.xxl : room, MAX_CARD_WIDTH);

  const cards = markets.map((market) => (
    <View key={market.id} style={isWide ? styles.third : { width }}>
      <MarketCard market={market} />
    </View>
  ));
  const more = pages.hasMore && (
    <Button
      small
      variant="secondary"
      label={t('more')}
      busy={pages.isLoadingMore}
      onPress={pages.loadMore}
      style={styles.more}
    />
  );

  if (isWide) {
    return (
      <>
        <View style={styles.wrapped}>{cards}</View>
        {more}
      </>
    );
  }
  return (
    <HorizontalScroller>
      {cards}
      {more}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.lg,
    marginHorizontal: -space.md / 2,
  },
  third: { width: '33.33%', minWidth: 310, paddingHorizontal: space.md / 2 },
  more: { alignSelf: 'center' },
});
