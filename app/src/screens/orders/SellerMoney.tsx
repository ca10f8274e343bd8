import { sellerGets, type Purchase } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRead } from '../../api';
import { payoutFor } from '../../api/queries/payouts';
import { Card } from '../../components/Card';
import { BankReminder } from '../../components/orders/BankReminder';
import { PayoutLines } from '../../components/orders/PayoutLines';
import { PayoutStatus } from '../../components/orders/PayoutStatus';
import { Section } from '../../components/Section';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';

/** What the seller gets, and where that money is now. */
export function SellerMoney({ order }: { order: Purchase }) {
  const t = useText(orderText);
  const go = useGo();
  const hasPayout = order.state === 'confirmed' || order.state === 'disputed';
  const { data: payout } = useRead(hasPayout ? payoutFor(order.id) : null, {
    live: true,
    keep: true,
  });
  if (order.state === 'refunded') return null;

  return (
    <Section
      title={t('payout')}
      action={{ label: t('seePayouts'), onPress: () => go.to('Payouts') }}
    >
      <Card>
        <PayoutLines sums={payout ?? { ...order, ...sellerGets(order), bonus: 0 }} />
        {payout && <PayoutStatus payout={payout} />}
      </Card>
      {!hasPayout && (
        <StatusMessage tone="success" icon={ShieldCheck} message={t('heldForSeller')} />
      )}
      <BankReminder sellerId={order.sellerId} />
    </Section>
  );
}
