import { returnStep, type Order } from '@danchu/domain';
import { Card } from '../../components/Card';
import { ParcelFacts } from '../../components/orders/ParcelFacts';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { situationText } from '../../i18n/text/orderProgress';

/** A dispute stays open during a return. This tells the operator that it is already decided. */
export function ReturnNotice({ order }: { order: Order }) {
  const t = useText(disputeText);
  const getStepTitle = useText(situationText);
  const step = returnStep(order);
  const parcel = order.itemReturn?.parcel;
  if (!step) return null;

  return (
    <Section title={t('returnInProgress')}>
      <StatusMessage tone="amber" title={getStepTitle(step)} message={t('returnInProgressBody')} />
      {parcel && (
        <Card>
          <ParcelFacts parcel={parcel} />
        </Card>
      )}
    </Section>
  );
}
