import { useState } from 'react';
import { AddressLines } from '../../components/addresses/AddressLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ParcelFacts } from '../../components/orders/ParcelFacts';
import type { OrderProps } from '../../components/orders/progress';
import { StepButton } from '../../components/orders/StepButton';
import { TrackingForm } from '../../components/orders/TrackingForm';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';

export function Delivery({ order, side }: OrderProps) {
  const t = useText(orderText);
  const allowed = useAllowedEvents(order, side);
  const [correcting, setCorrecting] = useState(false);
  const { id, addressSnapshot, carrier, trackingNo } = order;
  if (!addressSnapshot || (order.kind === 'purchase' && !order.wasPaid)) return null;

  return (
    <Section title={t('delivery')}>
      <Card>
        <AddressLines address={addressSnapshot} />
        {carrier && trackingNo && (
          <>
            <Divider />
            <ParcelFacts parcel={{ carrier, trackingNo }}>
              <StepButton order={order} side={side} event="deliver" small />
              {allowed.includes('correct_tracking') && (
                <Button
                  label={t('correctTracking')}
                  variant="secondary"
                  small
                  onPress={() => setCorrecting(true)}
                />
              )}
            </ParcelFacts>
          </>
        )}
      </Card>
      {allowed.includes('ship') && <TrackingForm orderIds={[id]} />}
      <Sheet open={correcting} title={t('correctTracking')} onClose={() => setCorrecting(false)}>
        <TrackingForm
          orderIds={[id]}
          purpose="correct"
          initialCarrier={carrier}
          onShipped={() => setCorrecting(false)}
        />
      </Sheet>
    </Section>
  );
}
