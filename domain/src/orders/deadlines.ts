import { DAY, HOUR, MINUTE } from '../time';
import type { Order } from './documents';
import { pendingTimer, returnStep } from './transitions';

export const HOLD_TIME = 15 * MINUTE;
export const TIME_TO_SHIP = 3 * DAY;
export const TIME_TO_AUTO_REFUND = 7 * DAY;
export const TIME_TO_AUTO_CONFIRM = 7 * DAY;
export const TIME_TO_GIVE_RETURN_ADDRESS = 3 * DAY;
export const TIME_TO_RETURN = 7 * DAY;
export const REMINDER_LEAD = 24 * HOUR;

function whoseMove(order: Order): string | null {
  const { state, buyerId, sellerId } = order;
  if (state === 'pending_payment' || state === 'delivered') return buyerId;
  // A prize to ship waits in the operators' queue, not on any one of them.
  if (state === 'paid' && order.kind === 'prize') return order.addressSnapshot ? null : buyerId;
  if (state === 'paid') return sellerId;
  if (state === 'disputed' && returnStep(order) === 'address') return sellerId;
  if (state === 'disputed' && returnStep(order) === 'parcel') return buyerId;
  return null;
}

/** An order with the two fields that exist for queries brought up to date. */
export function withSchedule<O extends Order>(order: O, now: Date): O {
  const dueAt = order.remindAt ?? pendingTimer(order, now)?.dueAt ?? null;
  return { ...order, dueAt, waitsOn: whoseMove(order) };
}
