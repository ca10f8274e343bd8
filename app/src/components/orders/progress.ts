import { before, pendingTimer, returnStep, TIME_TO_SHIP, type Order } from '@danchu/domain';

export type Side = 'buyer' | 'seller';

export interface OrderProps {
  order: Order;
  side: Side;
}

/** The state, told apart further where people see a difference. */
export function situationOf(order: Order) {
  if (order.state === 'disputed') return returnStep(order) ?? 'disputed';
  return order.state === 'paid' && !order.addressSnapshot ? 'won' : order.state;
}

const TIMED_EVENTS = [
  'expire',
  'auto_refund',
  'auto_confirm',
  'waive_return',
  'miss_return',
] as const;

/** The next deadline, with the time at which its wait began. */
export function deadlineOf(order: Order, now: Date) {
  const { shipByAt, shippedAt, timeline } = order;
  if (order.state === 'paid' && shipByAt && now < shipByAt) {
    return { kind: 'ship', from: before(shipByAt, TIME_TO_SHIP), until: shipByAt } as const;
  }
  const timer = pendingTimer(order, now);
  const kind = TIMED_EVENTS.find((event) => event === timer?.event);
  if (!timer || !kind) return null;
  const began =
    kind === 'auto_refund'
      ? shipByAt
      : kind === 'auto_confirm'
        ? shippedAt
        : timeline.at(-1)?.happenedAt;
  return { kind, from: began, until: timer.dueAt };
}
