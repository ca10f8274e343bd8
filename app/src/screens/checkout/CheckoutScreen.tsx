import type { Order } from '@danchu/domain';
import { useEffect } from 'react';
import { OrderView } from '../../components/orders/OrderView';
import { useText } from '../../i18n';
import { checkoutText } from '../../i18n/text/checkout';
import { useGo } from '../../shell/go';
import { useIsFocused } from '../../shell/screenContext';
import { HoldEnded } from './HoldEnded';
import { PaymentForm } from './PaymentForm';

export function CheckoutScreen({ orderId }: { orderId: string }) {
  const t = useText(checkoutText);
  return (
    <OrderView orderId={orderId} title={t('title')}>
      {({ order }) => <Checkout order={order} />}
    </OrderView>
  );
}

function Checkout({ order }: { order: Order }) {
  const go = useGo();
  const isFocused = useIsFocused();
  const { id: orderId, wasPaid } = order;
  useEffect(() => {
    if (wasPaid && isFocused) go.replace('Order', { orderId });
  }, [go, isFocused, orderId, wasPaid]);

  if (wasPaid || order.kind === 'prize') return null;
  return order.state === 'cancelled' ? <HoldEnded order={order} /> : <PaymentForm order={order} />;
}
