import { marketPhase, MAX_MARKET_PIECES, Refusal, type Market } from '@danchu/domain';
import Store from 'lucide-react-native/icons/store';
import { serverNow, useRead } from '../../api';
import { marketById } from '../../api/queries/markets';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useErrorText, useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { NewListing } from './NewListing';
import { SellerGate } from './SellerGate';

/** What the server would answer, told before the form is filled in. */
function obstacleTo(market: Market, userId: string): Refusal | null {
  if (market.sellerId !== userId) return new Refusal('not_allowed');
  if (marketPhase(market, serverNow()) === 'past') return new Refusal('market_over');
  return market.itemIds.length < MAX_MARKET_PIECES
    ? null
    : new Refusal('market_full', { max: MAX_MARKET_PIECES });
}

export function AddMarketPieceScreen({ marketId }: { marketId: string }) {
  const t = useText(listingText);
  const errorText = useErrorText();
  const go = useGo();
  const { user } = useMember();
  const read = useRead(marketById(marketId), { live: true });
  const market = read.data;
  const obstacle = market && obstacleTo(market, user.id);
  const title = t('addPiece');

  if (market && !obstacle) {
    const count = t('pieceCount', { count: market.itemIds.length, max: MAX_MARKET_PIECES });
    return (
      <SellerGate title={title}>
        <NewListing
          title={title}
          draftName={marketId}
          marketId={marketId}
          note={<StatusMessage icon={Store} title={market.title} message={count} />}
        />
      </SellerGate>
    );
  }
  return (
    <Screen title={title} width="form">
      <ReadView read={read}>
        {() => (
          <EmptyState
            icon={Store}
            title={t('cannotAdd')}
            body={errorText(obstacle)}
            action={{ label: t('viewMarket'), onPress: () => go.backTo('Market', { marketId }) }}
          />
        )}
      </ReadView>
    </Screen>
  );
}
