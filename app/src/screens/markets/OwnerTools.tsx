import { MAX_MARKET_PIECES, type Market, type MarketPhase } from '@danchu/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { StepButton } from './StepButton';

export function OwnerTools({ market, phase }: { market: Market; phase: MarketPhase }) {
  const t = useText(marketText);
  const go = useGo();
  if (phase === 'past') return null;

  const isPreview = phase === 'draft' || phase === 'called_off';
  const pieceCount = market.itemIds.length;
  return (
    <>
      {isPreview && (
        <StatusMessage
          icon={EyeOff}
          title={t(`preview.${phase}`)}
          message={t(`previewHint.${phase}`)}
        />
      )}
      <View style={styles.tools}>
        <Button
          small
          icon={Plus}
          variant={pieceCount === 0 ? 'primary' : 'dark'}
          label={t('addPiece')}
          disabled={pieceCount >= MAX_MARKET_PIECES}
          onPress={() => go.to('AddMarketPiece', { marketId: market.id })}
          style={styles.add}
        />
        {isPreview && (
          <StepButton small variant="secondary" market={market} step="dissolveMarket" />
        )}
        {phase === 'coming' && (
          <StepButton small variant="secondary" market={market} step="callOffMarket" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: 420 },
  add: { flexGrow: 1 },
});
