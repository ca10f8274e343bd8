import {
  after,
  allows,
  before,
  Refusal,
  REMINDER_LEAD,
  TIME_TO_AUTO_CONFIRM,
  TIME_TO_AUTO_REFUND,
  TIME_TO_SHIP,
  TRANSITIONS,
  withSchedule,
  type Actor,
  type Order,
  type OrderEvent,
  type Purchase,
  type Ruling,
  type TimelineEntry,
} from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { startRefund } from '../payments/refund';
import { holdPayout, schedulePayout } from '../payouts/schedule';
import { recordOrderChange } from '../trust/record';
import { fileCounterfeitReport } from '../trust/reports';
import { returnCoupon, spendCoupon } from './coupons';
import { endHold } from './holds';
import { freeItem, hideRefundedItem, markItemSold } from './itemState';
import { tellParties } from './news';

export interface EventDetails extends Pick<TimelineEntry, 'note' | 'parcel'> {
  /** Fields of the order that come with the event. */
  changes?: Partial<Omit<Order, 'kind' | 'itemId' | 'listing' | 'state'>>;
  /** Why a dispute ends. */
  ruling?: Ruling;
}

/** The times that an order takes on as it enters a state. */
function timesOnEntering(state: Order['state'], order: Order, now: Date): EventDetails['changes'] {
  switch (state) {
    case 'paid': {
      const shipByAt = after(now, TIME_TO_SHIP);
      const deadlines = {
        shipByAt,
        autoRefundAt: after(now, TIME_TO_AUTO_REFUND),
        remindAt: before(shipByAt, REMINDER_LEAD),
      };
      return { ...deadlines, wasPaid: true, paidAt: order.paidAt ?? now };
    }
    case 'shipped': {
      const autoConfirmAt = after(now, TIME_TO_AUTO_CONFIRM);
      return {
        shippedAt: now,
        autoConfirmAt,
        remindAt: order.kind === 'prize' ? null : before(autoConfirmAt, REMINDER_LEAD),
      };
    }
    case 'delivered':
      return {};
    case 'confirmed':
      return { confirmedAt: now, remindAt: null };
    case 'refunded':
      return { refund: order.total > 0 ? 'pending' : 'sent', remindAt: null };
    default:
      return { remindAt: null };
  }
}

/** What a change of state does to the item, the coupon and the money. */
async function applyEffects(
  tx: Tx,
  from: Order['state'],
  order: Purchase,
  happenedAt: Date,
  ruling: Ruling,
) {
  if (from === 'pending_payment') await endHold(tx, order, happenedAt);

  switch (order.state) {
    case 'paid':
      if (from === 'disputed') return tx.delete('payouts', order.id);
      spendCoupon(tx, order);
      return markItemSold(tx, order);
    case 'cancelled':
      await returnCoupon(tx, order);
      return freeItem(tx, order);
    case 'disputed':
      return holdPayout(tx, order);
    case 'confirmed':
      return schedulePayout(tx, order, happenedAt);
    case 'refunded':
      if (from === 'disputed') tx.update('payouts', order.id, { state: 'void', heldFor: null });
      startRefund(tx, order);
      await returnCoupon(tx, order);
      return hideRefundedItem(tx, order, ruling);
  }
}

async function closeDispute(tx: Tx, order: Purchase, ruling: Ruling, closedAt: Date) {
  const state = order.state === 'refunded' ? 'refunded' : 'released';
  tx.update('disputes', order.id, { state, ruling, closedAt });
  if (ruling.by !== 'seller') return;

  // Otherwise a seller could avoid the operator's review by refunding each counterfeit claim.
  const dispute = await tx.get('disputes', order.id);
  if (dispute.reason === 'counterfeit') await fileCounterfeitReport(tx, order, dispute);
}

/** The one way that an order moves: it checks the table, then writes the event with all that follows from it. */
export async function applyEvent(
  tx: Tx,
  order: Order,
  event: OrderEvent,
  by: Actor,
  details: EventDetails = {},
): Promise<Order> {
  if (!allows(order, event, by, tx.now)) throw new Refusal('order_moved_on');

  const { to, timer } = TRANSITIONS[event];
  const { changes, ruling, ...facts } = details;
  // A deadline takes effect when it falls, not when the sweep comes by.
  const happenedAt = timer?.(order) ?? tx.now;
  const next = withSchedule<Order>(
    {
      ...order,
      ...(to && { ...timesOnEntering(to, order, happenedAt), state: to }),
      ...changes,
      timeline: [...order.timeline, { event, by, happenedAt, ...facts }],
    },
    tx.now,
  );
  tx.set('orders', next.id, next);

  if (to && next.kind === 'purchase') {
    const returnRuling = to === 'refunded' ? order.itemReturn?.ruling : undefined;
    const finalRuling = ruling ?? returnRuling ?? { by, reason: '', upheld: null };
    await applyEffects(tx, order.state, next, happenedAt, finalRuling);
    if (order.state === 'disputed') await closeDispute(tx, next, finalRuling, happenedAt);
  }
  await recordOrderChange(tx, order, next);
  tellParties(tx, next, event, by);
  return next;
}
