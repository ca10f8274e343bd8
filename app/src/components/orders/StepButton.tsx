import { useState, type ComponentProps } from 'react';
import { call, useOnline } from '../../api';
import { useText } from '../../i18n';
import { stepText } from '../../i18n/text/orderSteps';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import type { OrderProps } from './progress';
import { useAllowedEvents } from './useOrderTime';

const ACTIONS = {
  let_go: 'cancel',
  ask_to_cancel: 'askToCancel',
  buyer_cancel: 'cancel',
  seller_cancel: 'cancel',
  deliver: 'markDelivered',
  confirm: 'confirm',
  release: 'withdrawDispute',
  resume: 'withdrawDispute',
  refund: 'acceptRefund',
  receive_return: 'receiveReturn',
} as const;

type StepEvent = keyof typeof ACTIONS;

/** Events by which the member forfeits a payout or a refund. */
const DESTRUCTIVE_EVENTS: StepEvent[] = ['seller_cancel', 'release', 'refund'];

interface Props
  extends OrderProps, Pick<ComponentProps<typeof Button>, 'variant' | 'small' | 'style'> {
  event: StepEvent;
}

/** A step that needs only a yes. It shows while the transition table allows it. */
export function StepButton({ order, side, event, variant = 'secondary', ...look }: Props) {
  const t = useText(stepText);
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const isAllowed = useAllowedEvents(order, side).includes(event);
  const step = event === 'confirm' && order.kind === 'prize' ? 'prize' : event;
  const sums = { totalWon: order.total };

  return (
    <>
      {isAllowed && (
        <Button
          {...look}
          label={t(step)}
          variant={variant}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        open={asking && isAllowed}
        title={t(`${step}.title`)}
        message={t(`${step}.result`, sums)}
        confirmLabel={t(`${step}.do`, sums)}
        danger={DESTRUCTIVE_EVENTS.includes(event)}
        disabled={!online}
        onConfirm={() => call('orders', ACTIONS[event], { orderId: order.id })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
