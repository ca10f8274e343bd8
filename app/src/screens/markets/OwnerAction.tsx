import { paths, type Market, type MarketPhase } from '@danchu/domain';
import { useHasPassed } from '../../api';
import { Button } from '../../components/Button';
import { shareLink } from '../../components/sharing/shareLink';
import { showError } from '../../components/toast';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useServices } from '../../integrations/services';
import { useGo } from '../../shell/go';
import { StepButton } from './StepButton';

/** The owner's next step: announce the market, spread its link, then send what sold. */
export function OwnerAction({ market, phase }: { market: Market; phase: MarketPhase }) {
  const t = useText(marketText);
  const go = useGo();
  const { webUrl } = useServices().settings;
  const isTimeUp = useHasPassed(market.opensAt);

  if (phase === 'live' || phase === 'past')
    return <Button label={t('parcels')} onPress={() => go.to('Parcels')} />;
  if (phase === 'coming') {
    const share = () => shareLink(webUrl + paths.market(market.id), market.title).catch(showError);
    return <Button label={t('shareLink')} onPress={share} />;
  }
  if (isTimeUp)
    return (
      <Button
        label={t('setNewTime')}
        onPress={() => go.to('MarketForm', { marketId: market.id })}
      />
    );
  return (
    <StepButton market={market} step="announceMarket" disabled={market.itemIds.length === 0} />
  );
}
