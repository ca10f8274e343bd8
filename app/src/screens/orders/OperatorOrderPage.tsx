import type { Purchase } from '@danchu/domain';
import { useRead } from '../../api';
import { payoutFor } from '../../api/queries/payouts';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderTag } from '../../components/orders/OrderTag';
import { ParcelFacts } from '../../components/orders/ParcelFacts';
import { PayoutLines } from '../../components/orders/PayoutLines';
import { PayoutStatus } from '../../components/orders/PayoutStatus';
import { PriceLines } from '../../components/orders/PriceLines';
import { Timeline } from '../../components/orders/Timeline';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SellerName } from '../../components/sellers/SellerName';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';

/** A read-only view of other members' purchase, which the operator's queues link to. */
export function OperatorOrderPage({ order }: { order: Purchase }) {
  const t = useText(orderText);
  const getSideName = useText(disputeText);
  const go = useGo();
  const payout = useRead(payoutFor(order.id), { live: true }).data;
  const { itemId, carrier, trackingNo } = order;

  return (
    <Screen title={t('title')} width="form">
      <ItemRow listing={order.listing} onPress={() => go.to('Item', { itemId })}>
        <OrderTag order={order} />
      </ItemRow>
      <Card>
        <FactRow
          label={getSideName('buyer')}
          value={<SellerName sellerId={order.buyerId} variant="body" />}
        />
        <FactRow
          label={getSideName('seller')}
          value={<SellerName sellerId={order.sellerId} variant="body" />}
        />
        {carrier && trackingNo ? <ParcelFacts parcel={{ carrier, trackingNo }} /> : null}
      </Card>
      <Section title={t('payment')}>
        <Card>
          <PriceLines {...order} />
        </Card>
      </Section>
      {payout && (
        <Section title={t('payout')}>
          <Card>
            {payout.state !== 'void' && <PayoutLines sums={payout} />}
            <PayoutStatus payout={payout} />
          </Card>
        </Section>
      )}
      <Timeline entries={order.timeline} />
    </Screen>
  );
}
