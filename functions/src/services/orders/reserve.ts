import {
  availability,
  isAwaitingMarket,
  Refusal,
  type Input,
  type Item,
  type User,
} from '@danchu/domain';
import type { Precondition, Timestamp } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { ignoring, isMissing, isStaleWrite } from '../../core/errors';
import { transact, type Tx } from '../../core/transaction';
import { catchUp } from './deadlines';
import { checkRoomForHold, readHolds } from './holds';
import { newPurchase } from './newOrder';
import { shareAttempt, type Reservation } from './sharedAttempt';

type Offer = Input<'orders', 'reserve'>;

const MAX_TRIES = 5;

export function checkForSale(item: Item, seen: Offer, now: Date) {
  if (!item.listed) throw new Refusal('item_unavailable');
  if (isAwaitingMarket(item, now)) throw new Refusal('market_not_open');
  if (item.price !== seen.price || item.shippingFee !== seen.shippingFee) {
    throw new Refusal('price_changed', { priceWon: item.price, shippingFeeWon: item.shippingFee });
  }
}

/**
 * Writes the reserved item, its order and the buyer's hold. If the buyer has lapsed holds, it writes
 * nothing and returns them, because they must be ended first.
 */
export async function writeReservation(
  tx: Tx,
  buyer: User,
  item: Item,
  itemPrecondition?: Precondition,
) {
  const [holds, suspension, departure] = await Promise.all([
    readHolds(tx, buyer.id),
    tx.find('suspensions', item.sellerId),
    tx.find('departures', item.sellerId),
  ]);
  if (suspension || departure) throw new Refusal('item_unavailable');
  const lapsedHolds = holds.open.filter((hold) => hold.endsAt <= tx.now);
  if (lapsedHolds.length > 0) return { lapsedHolds };
  checkRoomForHold(holds, item.id, tx.now);

  const order = newPurchase(tx.db.newId(), item, buyer.id, tx.now);
  const { id, holdEndsAt } = order;
  tx.update(
    'items',
    item.id,
    { ...availability(item, { liveOrder: { id, holdEndsAt } }), updatedAt: tx.now },
    itemPrecondition,
  );
  tx.create('orders', id, order);
  tx.set('holds', buyer.id, {
    ...holds,
    open: [...holds.open, { orderId: id, itemId: item.id, endsAt: holdEndsAt }],
  });
  return { orderId: id, lapsedHolds };
}

/** Reserves the item if it is unchanged since `lastUpdateTime`. Returns undefined if it ended lapsed holds instead. */
async function placeHold(
  ctx: Context,
  buyer: User,
  item: Item,
  lastUpdateTime: Timestamp | undefined,
): Promise<Reservation | undefined> {
  const { orderId, lapsedHolds } = await transact(ctx, (tx) =>
    writeReservation(tx, buyer, item, { lastUpdateTime }),
  );
  for (const hold of lapsedHolds) await catchUp(ctx, hold.orderId);
  return orderId ? { orderId, buyerId: buyer.id, isListed: true } : undefined;
}

/** Returns undefined if the item or the buyer's holds changed during the attempt, so that a retry may succeed. */
async function tryToReserve(
  ctx: Context,
  buyer: User,
  offer: Offer,
): Promise<Reservation | undefined> {
  // Read outside the transaction: a crowd that locks one item keeps each other waiting.
  const snapshot = await ctx.db.doc('items', offer.itemId).get();
  const item = snapshot.data();
  if (!item) throw new Refusal('item_unavailable');
  if (item.sellerId === buyer.id) throw new Refusal('own_item');

  if (item.liveOrder) {
    const order = await catchUp(ctx, item.liveOrder.id);
    if (order.state === 'cancelled' || order.state === 'refunded') return undefined;
    return { orderId: order.id, buyerId: order.buyerId, isListed: item.listed };
  }

  checkForSale(item, offer, ctx.clock.now());
  return placeHold(ctx, buyer, item, snapshot.updateTime).catch(
    ignoring((error) => isStaleWrite(error) || isMissing(error)),
  );
}

async function reserveWithRetries(ctx: Context, buyer: User, offer: Offer) {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const reservation = await tryToReserve(ctx, buyer, offer);
    if (reservation) return reservation;
  }
  throw new Refusal('busy');
}

export const reserve: Handler<'orders', 'reserve'> = async (ctx, buyer, offer) => {
  const { orderId, buyerId, isListed } = await shareAttempt(ctx, offer.itemId, () =>
    reserveWithRetries(ctx, buyer, offer),
  );
  if (buyerId !== buyer.id) throw new Refusal(isListed ? 'just_sold' : 'item_unavailable');
  return { orderId };
};
