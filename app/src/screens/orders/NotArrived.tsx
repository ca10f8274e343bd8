import { before, REMINDER_LEAD, type Order } from '@danchu/domain';
import { useState } from 'react';
import { call, useHasPassed, useOnline } from '../../api';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';

/** On the last day before auto-confirm, offers to stop it if the carrier shows no delivery. */
export function NotArrived({ order }: { order: Order }) {
  const t = useText(orderText);
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const isLastDay = useHasPassed(order.autoConfirmAt && before(order.autoConfirmAt, REMINDER_LEAD));
  if (!isLastDay || order.state !== 'shipped' || order.kind === 'prize') return null;

  return (
    <>
      <StatusMessage
        tone="warning"
        title={t('notArrivedTitle')}
        message={t('notArrivedBody')}
        action={{ label: t('notArrived'), disabled: !online, onPress: () => setAsking(true) }}
      />
      <ConfirmSheet
        open={asking}
        title={t('holdTitle')}
        message={t('holdMessage')}
        confirmLabel={t('hold')}
        onConfirm={() => call('orders', 'dispute', { orderId: order.id, reason: 'not_received' })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
