import type { Item, Market, MarketPhase } from '@danchu/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPassed, type Pages } from '../../api';
import { Countdown } from '../../components/Countdown';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { marketText } from '../../i18n/text/markets';
import { size, space } from '../../theme';
import { usePiecesLeft } from './usePiecesLeft';

interface Props {
  market: Market;
  phase: MarketPhase;
  pieces: Pages<Item>;
}

/** Stays in view under the tiles: the countdown, and from the opening what is left. */
export function MarketBar({ children, ...props }: Props & { children: ReactNode }) {
  const hasOpened = props.phase === 'live' || props.phase === 'past';
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        {hasOpened ? <PiecesLeft {...props} /> : <OpensIn opensAt={props.market.opensAt} />}
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

function OpensIn({ opensAt }: { opensAt: Date }) {
  const t = useText(marketText);
  const card = useText(marketCardText);
  if (useHasPassed(opensAt)) return <Text variant="control">{t('timePassed')}</Text>;
  return (
    <>
      <Text variant="caption" tone="muted">
        {card('opensIn')}
      </Text>
      <Countdown until={opensAt} variant="monoLarge" style={styles.countdown} />
    </>
  );
}

function PiecesLeft({ market, phase, pieces }: Props) {
  const t = useText(marketText);
  const left = usePiecesLeft(market, pieces, phase === 'live');
  if (left === undefined) return <Skeleton style={styles.skeleton} />;

  const total = market.itemIds.length;
  const words = t('left', { left, total });
  return (
    <>
      <Text variant="heading">{words}</Text>
      {phase === 'past' && left > 0 ? (
        <Text variant="caption" tone="muted">
          {t('pastHint')}
        </Text>
      ) : (
        <ProgressBar value={left / total} label={words} tone="amber" style={styles.progress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.md,
    minHeight: size.control,
  },
  status: { flexGrow: 1, maxWidth: '100%' },
  // Fills its own line when a narrow screen wraps it under the status.
  action: { flexGrow: 1, maxWidth: 360 },
  countdown: { fontSize: 22, lineHeight: 28, letterSpacing: -0.8 },
  progress: { marginTop: space.sm },
  skeleton: { width: 120 },
});
