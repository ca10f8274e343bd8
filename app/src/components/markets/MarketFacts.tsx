import type { Market, MarketPhase } from '@danchu/domain';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
import { space } from '../../theme';
import { Tag, type TagTone } from '../Tag';
import { Text, type TextProps } from '../Text';
import { useMarketPhase } from './useMarketPhase';

const TONES: Record<MarketPhase, TagTone> = {
  draft: 'neutral',
  called_off: 'danger',
  coming: 'amber',
  live: 'dark',
  past: 'neutral',
};

/** With `onCover`, it is positioned in the cover's corner, in a tone that contrasts with any image. */
export function PhaseTag({ market, onCover }: { market: Market; onCover?: boolean }) {
  const t = useText(marketCardText);
  const phase = useMarketPhase(market);
  const icon = phase === 'live' ? Radio : undefined;
  const tone = onCover && phase !== 'live' ? 'onPhoto' : TONES[phase];
  return (
    <Tag label={t(`phase.${phase}`)} tone={tone} icon={icon} style={onCover && styles.onCover} />
  );
}

export function OpeningAndSize({ market, ...text }: { market: Market } & TextProps) {
  const t = useText(marketCardText);
  const format = useFormat();
  return (
    <Text variant="caption" tone="soft" {...text}>
      {format.dateTime(market.opensAt)} · {t('pieces', { count: market.itemIds.length })}
    </Text>
  );
}

const styles = StyleSheet.create({
  onCover: { position: 'absolute', top: space.md, left: space.md },
});
