import type { Purchase } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRead } from '../../api';
import { surplusPayments } from '../../api/queries/orders';
import { Card } from '../../components/Card';
import { PriceLines } from '../../components/orders/PriceLines';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';

/** What the buyer paid, and where that money is now. */
export function BuyerMoney({ order }: { order: Purchase }) {
  const t = useText(orderText);
  const { data: surplus } = useRead(surplusPayments(order.buyerId, order.id), { live: true });
  const place = order.refund ?? (order.state === 'confirmed' ? 'released' : 'held');

  return (
    <Section title={t('payment')}>
      <Card>
        <PriceLines {...order} />
      </Card>
      {order.wasPaid && (
        <StatusMessage
          tone={place === 'pending' ? 'amber' : 'success'}
          icon={ShieldCheck}
          message={t(`money.${place}`, { amountWon: order.total })}
        />
      )}
      {order.state === 'cancelled' && surplus?.length === 0 && (
        <StatusMessage message={t('money.none')} />
      )}
      {surplus?.map(({ id, refund, charged }) => (
        <StatusMessage
          key={id}
          title={t('surplus')}
          message={t(`money.${refund ?? 'pending'}`, { amountWon: charged })}
        />
      ))}
    </Section>
  );
}
