import { MAX_MARKET_PIECES, type Market } from '@danchu/domain';
import Shirt from 'lucide-react-native/icons/shirt';
import { EmptyState } from '../../components/EmptyState';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useGo } from '../../shell/go';

export function NoPieces({ market, isOwner }: { market: Market; isOwner: boolean }) {
  const t = useText(marketText);
  const go = useGo();
  if (isOwner)
    return (
      <EmptyState
        icon={Shirt}
        title={t('noPieces')}
        body={t('noPiecesOwner', { max: MAX_MARKET_PIECES })}
      />
    );
  return (
    <EmptyState
      icon={Shirt}
      title={t('nothingOnSale')}
      body={t('noPiecesGuest')}
      action={{
        label: t('seeWardrobe'),
        variant: 'secondary',
        onPress: () => go.to('Wardrobe', { userId: market.sellerId }),
      }}
    />
  );
}
