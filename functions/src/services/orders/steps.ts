import {
  allows,
  Refusal,
  sideOf,
  TRANSITIONS,
  type Actor,
  type Order,
  type OrderEvent,
  type User,
} from '@danchu/domain';
import type { Context } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';
import { catchUp } from './deadlines';
import { applyEvent, type EventDetails } from './transition';

type Side = NonNullable<ReturnType<typeof sideOf>>;

/** Runs a change to an order on behalf of its buyer or seller. */
export async function asParty<T>(
  ctx: Context,
  user: User,
  orderId: string,
  change: (tx: Tx, order: Order, side: Side) => Promise<T>,
): Promise<T> {
  const side = sideOf(await catchUp(ctx, orderId), user);
  if (!side) throw new Refusal('not_allowed');
  return transact(ctx, async (tx) => change(tx, await tx.get('orders', orderId), side));
}

/**
 * Applies the first of `events` that the table allows. If one is in the timeline already, the call
 * is a repeat and succeeds, unless it was another actor's and `details` would be discarded.
 */
export async function takeStep(
  tx: Tx,
  order: Order,
  by: Actor,
  events: OrderEvent[],
  details?: EventDetails,
) {
  if (!events.some((event) => TRANSITIONS[event].by.includes(by))) throw new Refusal('not_allowed');

  const event = events.find((candidate) => allows(order, candidate, by, tx.now));
  if (event) {
    await applyEvent(tx, order, event, by, details);
    return;
  }
  const isRepeat = order.timeline
    .filter((entry) => events.some((candidate) => candidate === entry.event))
    .some((entry) => entry.by === by || !details);
  if (!isRepeat) throw new Refusal('order_moved_on');
}

/** The handler of an action that is nothing but a step. */
export const stepHandler =
  (...events: OrderEvent[]) =>
  (ctx: Context, user: User, { orderId }: { orderId: string }) =>
    asParty(ctx, user, orderId, (tx, order, side) => takeStep(tx, order, side, events));
