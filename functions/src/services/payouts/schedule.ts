import {
  dayOf,
  isRunning,
  largestBonus,
  ledgerLines,
  nextBusinessDay,
  sellerGets,
  worthOf,
  type Payout,
  type Purchase,
} from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { readHolidays } from '../holidays/table';
import { countUse, isWithinLimits } from '../orders/promotionUses';
import { book } from '../payments/ledger';

function newPayout(order: Purchase, now: Date): Payout {
  const { id, sellerId, itemPrice, shippingFee } = order;
  return {
    id,
    orderId: id,
    sellerId,
    title: order.listing.title,
    itemPrice,
    shippingFee,
    ...sellerGets(order),
    bonus: 0,
    state: 'scheduled',
    heldFor: null,
    scheduledFor: null,
    awaitsAccount: false,
    transferId: null,
    failure: null,
    sentAt: null,
    createdAt: now,
  };
}

export const heldFor = (reason: NonNullable<Payout['heldFor']>) =>
  ({ state: 'held', heldFor: reason, transferId: null }) as const;

export const RESCHEDULED = { state: 'scheduled', heldFor: null, awaitsAccount: false } as const;

export function holdPayout(tx: Tx, order: Purchase) {
  tx.create('payouts', order.id, { ...newPayout(order, tx.now), ...heldFor('dispute') });
}

async function takeBonus(
  tx: Tx,
  { itemPrice, sellerId }: Purchase,
  confirmedAt: Date,
): Promise<number> {
  const unended = await tx.list(tx.db.collection('promotions').where('endsAt', '>', confirmedAt));
  const offered = [];
  for (const promotion of unended) {
    const applies = promotion.kind === 'payout_bonus' && isRunning(promotion, confirmedAt);
    if (applies && (await isWithinLimits(tx, promotion, sellerId))) offered.push(promotion);
  }
  const largest = largestBonus(offered, itemPrice);
  if (!largest) return 0;
  countUse(tx, largest.id, sellerId, 1);
  return worthOf(largest, itemPrice);
}

/** Releases a confirmed order's money from escrow, to be sent on the next business day. */
export async function schedulePayout(tx: Tx, order: Purchase, confirmedAt: Date) {
  const [bonus, holidays, suspension] = await Promise.all([
    takeBonus(tx, order, confirmedAt),
    readHolidays(tx),
    tx.find('suspensions', order.sellerId),
  ]);
  const scheduledFor = nextBusinessDay(dayOf(confirmedAt), holidays);
  const payout = {
    ...newPayout(order, tx.now),
    bonus,
    scheduledFor,
    ...(suspension && heldFor('suspension')),
  };
  tx.set('payouts', order.id, payout);
  book(tx, {
    kind: 'release',
    reference: order.id,
    orderId: order.id,
    lines: ledgerLines.release(payout),
  });
}
