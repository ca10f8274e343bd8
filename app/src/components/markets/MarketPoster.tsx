import type { Market } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../shell/go';
import { colors, radius, space } from '../../theme';
import { Avatar } from '../Avatar';
import { Countdown } from '../Countdown';
import { Cover } from '../following/Cover';
import { SellerName } from '../sellers/SellerName';
import { useSeller } from '../sellers/useSeller';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OpeningAndSize, PhaseTag } from './MarketFacts';
import { useMarketPhase } from './useMarketPhase';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';

export function MarketPoster({ market }: { market: Market }) {
  const t = useText(marketCardText);
  const go = useGo();
  const seller = useSeller(market.sellerId);
  const isComing = useMarketPhase(market) === 'coming';
  return (
    <Touchable onPress={() => go.to('Market', { marketId: market.id })} style={styles.poster}>
      <Cover mediaKey={market.coverKey} rounded={radius.card} buttonSize={32} style={styles.cover}>
        {isComing ? (
          <View style={styles.countdown}>
            <Text variant="label">{t('opensIn')}</Text>
            <Countdown until={market.opensAt} />
          </View>
        ) : (
          <PhaseTag market={market} onCover />
        )}
      </Cover>
      <View style={styles.byline}>
        <Avatar user={seller} size={40} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {market.title}
          </Text>
          <SellerName sellerId={market.sellerId} variant="caption" />
          <OpeningAndSize market={market} tone="muted" numberOfLines={1} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { gap: space.md },
  cover: { aspectRatio: 16 / 9 },
  countdown: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    backgroundColor: colors.veil,
  },
  byline: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
