import type { Order, Suspension } from '@danchu/domain';
import { call, usePages, useRead } from '../../api';
import { ordersById, salesInEscrow, sellerById } from '../../api/queries/trust';
import { Card } from '../../components/Card';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderTag } from '../../components/orders/OrderTag';
import { ReadView } from '../../components/ReadView';
import { Section } from '../../components/Section';
import { RecordFacts } from '../../components/sellers/RecordFacts';
import { SellerName } from '../../components/sellers/SellerName';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { useGo } from '../../shell/go';
import { DecisionButton, Decisions } from './Decisions';
import { EvidenceList } from './EvidenceList';

function Sale({ order }: { order: Order }) {
  const go = useGo();
  return (
    <ItemRow listing={order.listing} onPress={() => go.to('Order', { orderId: order.id })}>
      <OrderTag order={order} />
    </ItemRow>
  );
}

const renderSale = (order: Order) => <Sale order={order} />;

export function SuspensionCase({ suspension }: { suspension: Suspension }) {
  const t = useText(moderationText);
  const format = useFormat();
  const { id: sellerId, state, orderIds, createdAt } = suspension;
  const seller = useRead(sellerById(sellerId), { live: true });
  const causes = usePages(orderIds.length > 0 ? ordersById(orderIds) : null);
  const openOrders = usePages(salesInEscrow(sellerId), { live: true });
  const wrongedIds = causes.data?.map(({ buyerId }) => buyerId) ?? [];
  const decide = (outcome: 'reinstate' | 'ban') => (reason: string) =>
    call('admin', 'decideSuspension', { sellerId, outcome, reason });

  return (
    <>
      <Card>
        <SellerName sellerId={sellerId} variant="heading" heading={2} />
        <StatusMessage
          tone="warning"
          title={t('suspendedOn', { date: format.dateTime(createdAt) })}
          message={suspension.reason}
        />
      </Card>
      {orderIds.length > 0 && (
        <EvidenceList title={t('causes')} pages={causes} renderRow={renderSale} />
      )}
      <EvidenceList
        title={t('openOrders')}
        pages={openOrders}
        empty={<Text tone="soft">{t('noOpenOrders')}</Text>}
        renderRow={renderSale}
      />
      <Section title={t('record')}>
        <Card>
          <ReadView read={seller}>{(profile) => <RecordFacts seller={profile} />}</ReadView>
        </Card>
      </Section>
      <Decisions partyIds={[sellerId, ...wrongedIds]}>
        <DecisionButton
          label={t('reinstate')}
          result={t('reinstateResult')}
          onDecide={decide('reinstate')}
        />
        {state !== 'banned' && (
          <DecisionButton
            label={t('ban')}
            variant="danger"
            result={t('banResult')}
            onDecide={decide('ban')}
          />
        )}
      </Decisions>
    </>
  );
}
