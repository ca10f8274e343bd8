import { MINUTE, type Market } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../api';
import { salesOf } from '../../api/queries/markets';
import { ErrorMessage } from '../../components/ErrorMessage';
import { MarketRow } from '../../components/markets/MarketRow';
import { useMarketPhase } from '../../components/markets/useMarketPhase';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { size, space } from '../../theme';

export function MarketResult({ market }: { market: Market }) {
  const phase = useMarketPhase(market);
  return (
    <MarketRow market={market}>
      {(phase === 'live' || phase === 'past') && (
        <Sales market={market} isLive={phase === 'live'} />
      )}
    </MarketRow>
  );
}

function Sales({ market, isLive }: { market: Market; isLive: boolean }) {
  const t = useText(studioText);
  const format = useFormat();
  const sales = useRead(salesOf(market.id), { maxAge: isLive ? 0 : MINUTE });
  if (sales.status === 'loading') return <Skeleton style={styles.skeleton} />;
  if (sales.status === 'failed') return <ErrorMessage error={sales.error} onRetry={sales.retry} />;

  const { sold, revenue } = sales.data;
  const total = market.itemIds.length;
  const percent = Math.floor((100 * sold) / Math.max(total, 1));
  const sellThrough = t('sellThrough', { percent: `${percent}%` });
  return (
    <View style={styles.sales}>
      <View style={styles.figures}>
        <View>
          <Text variant="caption" tone="muted">
            {t('revenue')}
          </Text>
          <Text variant="strong">{format.won(revenue)}</Text>
        </View>
        <View style={styles.right}>
          <Text variant="caption" tone="muted">
            {t('sold', { sold, total })}
          </Text>
          <Text variant="strong">{sellThrough}</Text>
        </View>
      </View>
      <ProgressBar value={percent / 100} label={sellThrough} />
    </View>
  );
}

const styles = StyleSheet.create({
  sales: { gap: space.sm, paddingHorizontal: space.xs, paddingBottom: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  right: { alignItems: 'flex-end' },
  skeleton: { height: size.control + space.sm },
});
