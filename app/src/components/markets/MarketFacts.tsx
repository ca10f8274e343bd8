import type { Market, MarketPhase } from '@danchu/domain';
import Radio from 'lucide-react-native/icons/radio';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { marketCardText } from '../../i18n/text/marketCards';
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

export function PhaseTag({ market, style }: { market: Market; style?: StyleProp<ViewStyle> }) {
  const t = useText(marketCardText);
  const phase = useMarketPhase(market);
  const icon = phase === 'live' ? Radio : undefined;
  return <Tag label={t(`phase.${phase}`)} tone={TONES[phase]} icon={icon} style={style} />;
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
