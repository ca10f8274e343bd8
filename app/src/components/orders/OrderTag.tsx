import type { Order } from '@danchu/domain';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { Tag } from '../Tag';

const TONES = {
  pending_payment: 'amber',
  won: 'amber',
  paid: 'amber',
  shipped: 'amber',
  delivered: 'amber',
  confirmed: 'success',
  disputed: 'danger',
  refund_pending: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
} as const;

function statusOf({ state, refund, kind }: Order) {
  if (refund === 'pending') return 'refund_pending';
  return kind === 'prize' && state === 'paid' ? 'won' : state;
}

export function OrderTag({ order }: { order: Order }) {
  const t = useText(orderText);
  const status = statusOf(order);
  return <Tag label={t(`state.${status}`)} tone={TONES[status]} />;
}
