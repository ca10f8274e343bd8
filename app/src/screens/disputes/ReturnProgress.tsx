import { AddressLines } from '../../components/addresses/AddressLines';
import { Card } from '../../components/Card';
import { AddressStep } from '../../components/orders/AddressStep';
import { ParcelFacts } from '../../components/orders/ParcelFacts';
import type { OrderProps } from '../../components/orders/progress';
import { StepButton } from '../../components/orders/StepButton';
import { TrackingForm } from '../../components/orders/TrackingForm';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';

export function ReturnProgress({ order, side }: OrderProps) {
  const t = useText(disputeText);
  const allowed = useAllowedEvents(order, side);
  if (allowed.includes('give_return_address')) {
    return (
      <AddressStep
        orderId={order.id}
        action="giveReturnAddress"
        title={t('returnAddress')}
        label={t('giveAddress')}
      />
    );
  }
  if (!order.itemReturn?.address) return null;

  const { address, parcel } = order.itemReturn;
  return (
    <Section title={t('returnAddress')}>
      <Card>
        <AddressLines address={address} />
        {parcel && <ParcelFacts parcel={parcel} />}
      </Card>
      {allowed.includes('ship_return') && (
        <TrackingForm orderIds={[order.id]} purpose="shipReturn" />
      )}
      <StepButton order={order} side={side} event="receive_return" variant="primary" />
    </Section>
  );
}
