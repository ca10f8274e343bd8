import { paths, type Item, type Market } from '@danchu/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { IconButton } from '../../components/IconButton';
import { ItemGrid } from '../../components/items/ItemGrid';
import { JustSoldSheet } from '../../components/markets/JustSoldSheet';
import { useMarketPhase } from '../../components/markets/useMarketPhase';
import { useBuy } from '../../components/orders/useBuy';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/sharing/ShareButton';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { useGo } from '../../shell/go';
import { AddressTip } from './AddressTip';
import { BuyPiece } from './BuyPiece';
import { MarketBar } from './MarketBar';
import { MarketHeader } from './MarketHeader';
import { NoPieces } from './NoPieces';
import { OwnerAction } from './OwnerAction';
import { OwnerTools } from './OwnerTools';
import { RemindButton } from './RemindButton';
import { usePieces } from './usePieces';

/** A market with its pieces: an announced one for anyone, and any other for its owner. */
export function MarketFloor({ market, isOwner }: { market: Market; isOwner: boolean }) {
  const t = useText(marketText);
  const go = useGo();
  const phase = useMarketPhase(market);
  const pieces = usePieces(market);
  const { buy, pendingItemId, missed, dismiss } = useBuy();
  const renderBuy = useCallback(
    (item: Item) => <BuyPiece item={item} busy={item.id === pendingItemId} onBuy={buy} />,
    [buy, pendingItemId],
  );
  const visitorAction = phase === 'coming' && <RemindButton key={market.id} marketId={market.id} />;

  return (
    <Screen
      title={t('market')}
      scroll={false}
      actions={
        <>
          {isOwner && (
            <IconButton
              icon={Pencil}
              label={t('edit')}
              onPress={() => go.to('MarketForm', { marketId: market.id })}
            />
          )}
          {market.state === 'announced' && (
            <ShareButton path={paths.market(market.id)} title={market.title} />
          )}
        </>
      }
      footer={
        <MarketBar market={market} phase={phase} pieces={pieces}>
          {isOwner ? <OwnerAction market={market} phase={phase} /> : visitorAction}
        </MarketBar>
      }
    >
      <ItemGrid
        pages={pieces}
        hideSeller
        renderAction={isOwner ? undefined : renderBuy}
        header={
          <>
            <MarketHeader market={market} />
            {isOwner && <OwnerTools market={market} phase={phase} />}
            {!isOwner && phase !== 'past' && <AddressTip />}
          </>
        }
        empty={<NoPieces market={market} isOwner={isOwner} />}
      />
      <JustSoldSheet item={missed} onClose={dismiss} />
    </Screen>
  );
}
