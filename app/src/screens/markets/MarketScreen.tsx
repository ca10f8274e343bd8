import type { Market } from '@danchu/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRead } from '../../api';
import { marketById } from '../../api/queries/markets';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useMyId } from '../../session';
import { useGo } from '../../shell/go';
import { MarketFloor } from './MarketFloor';
import { MarketHeader } from './MarketHeader';

export function MarketScreen({ marketId }: { marketId: string }) {
  const t = useText(marketText);
  const go = useGo();
  const read = useRead(marketById(marketId), { live: true, keep: true });
  const market = read.data;
  const isOwner = useMyId() === market?.sellerId;

  if (market && (isOwner || market.state === 'announced'))
    return <MarketFloor market={market} isOwner={isOwner} />;

  const missing = (
    <EmptyState
      icon={SearchX}
      title={t('missingTitle')}
      body={t('missingBody')}
      action={{ label: t('goHome'), variant: 'secondary', onPress: () => go.to('Home') }}
    />
  );
  return (
    <Screen title={t('market')}>
      <ReadView read={read} empty={missing}>
        {(calledOff) => <CalledOff market={calledOff} />}
      </ReadView>
    </Screen>
  );
}

function CalledOff({ market }: { market: Market }) {
  const t = useText(marketText);
  const go = useGo();
  const openWardrobe = () => go.to('Wardrobe', { userId: market.sellerId });
  return (
    <>
      <MarketHeader market={market} />
      <EmptyState
        icon={CalendarOff}
        title={t('calledOffTitle')}
        body={t('calledOffBody')}
        action={{ label: t('seeWardrobe'), onPress: openWardrobe }}
      />
    </>
  );
}
