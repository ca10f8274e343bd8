import type { Dispute, Purchase } from '@danchu/domain';
import { useRead } from '../../api';
import { orderById } from '../../api/queries/orders';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { ItemRow } from '../../components/items/ItemRow';
import { ParcelFacts } from '../../components/orders/ParcelFacts';
import { Timeline } from '../../components/orders/Timeline';
import { PhotoStrip } from '../../components/PhotoStrip';
import { ReadView } from '../../components/ReadView';
import { Section } from '../../components/Section';
import { SellerCard } from '../../components/sellers/SellerCard';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { conditionText } from '../../i18n/text/labels';
import { ReturnNotice } from './ReturnNotice';
import { RulingForm } from './RulingForm';
import { Statements } from './Statements';

/** All that the operator needs to decide one dispute. */
export function DisputeCase({ dispute }: { dispute: Dispute }) {
  return (
    <ReadView read={useRead(orderById(dispute.orderId), { live: true })}>
      {(order) =>
        order.kind === 'purchase' && (
          <>
            <ListingAsBought order={order} />
            <Statements dispute={dispute} />
            <Timeline entries={order.timeline} />
            {order.carrier && order.trackingNo && (
              <Card>
                <ParcelFacts parcel={{ carrier: order.carrier, trackingNo: order.trackingNo }} />
              </Card>
            )}
            <SellerCard sellerId={order.sellerId} live />
            <ReturnNotice order={order} />
            <RulingForm order={order} dispute={dispute} />
          </>
        )
      }
    </ReadView>
  );
}

function ListingAsBought({ order: { listing } }: { order: Purchase }) {
  const t = useText(disputeText);
  const conditionName = useText(conditionText);
  return (
    <Section title={t('asBought')}>
      <ItemRow listing={listing} />
      <FactRow label={t('condition')} value={conditionName(listing.condition)} />
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <PhotoStrip photoKeys={listing.photoKeys} />
    </Section>
  );
}
