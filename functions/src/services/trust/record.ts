import {
  daysToShip,
  EMPTY_RECORD,
  endingOf,
  idOf,
  isLateAt,
  TRUSTED_RULE,
  type Ending,
  type Experience,
  type Holidays,
  type Order,
} from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Tx } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';
import { readHolidays } from '../holidays/table';

const ONE_MORE = FieldValue.increment(1);

/** Brings the figures that count buyers, not orders, up to date. */
export const buyerFiguresJob: JobKind<{ sellerId: string }> = {
  name: 'buyerFigures',
  lane: 'bulk',
  async run({ db, clock }, { sellerId }, { checkpoint }) {
    const customers = db.collection('customers').where('sellerId', '==', sellerId);
    const [seller, distinctBuyers, latest] = await Promise.all([
      db.find('users', sellerId),
      db.count(customers.where('hasCompletedOrder', '==', true)),
      db.list(customers.orderBy('endedAt', 'desc').limit(TRUSTED_RULE.recentBuyers)),
    ]);
    if (!seller) return;

    const recentBuyers = { ...EMPTY_RECORD.recentBuyers };
    for (const { experience } of latest) if (experience) recentBuyers[experience] += 1;
    const figures = db.firestore.batch().update(db.doc('users', sellerId), {
      'record.distinctBuyers': distinctBuyers,
      'record.recentBuyers': recentBuyers,
      'record.firstSaleAt': seller.record.firstSaleAt ?? (distinctBuyers > 0 ? clock.now() : null),
    });
    // A newer order restarts the job, and then this write fails instead of storing stale figures.
    await checkpoint('counted', figures);
  },
};

function countShipment(tx: Tx, order: Order, shippedAt: Date, holidays: Holidays) {
  const timing = isLateAt(order, shippedAt, holidays) ? 'shippedLate' : 'shippedOnTime';
  tx.update('users', order.sellerId, {
    [`record.${timing}`]: ONE_MORE,
    [`record.parcelsByDaysToShip.${daysToShip(order, shippedAt)}`]: ONE_MORE,
  });
}

function experienceOf(order: Order, ending: Ending, holidays: Holidays): Experience | null {
  if (ending === 'disputeRefunds') return 'refunded';
  if (!order.shippedAt || isLateAt(order, order.shippedAt, holidays)) return 'late';
  return order.itemPrice - order.discount >= TRUSTED_RULE.minPaid ? 'smooth' : null;
}

function countEnding(tx: Tx, order: Order, holidays: Holidays) {
  const ending = endingOf(order, holidays);
  if (!ending) return;
  const { sellerId, buyerId } = order;
  const experience = experienceOf(order, ending, holidays);

  tx.update('users', sellerId, { [`record.${ending}`]: ONE_MORE });
  tx.merge('customers', idOf(sellerId, buyerId), {
    sellerId,
    ...(ending === 'completedSales' && { hasCompletedOrder: true }),
    ...(experience && { experience, endedAt: tx.now }),
  });
  enqueue(tx, buyerFiguresJob, sellerId, { sellerId });
}

/**
 * Counts a transition in the transaction that makes it, so a repeated event counts once. It reads
 * nothing of the seller's, so that orders which end together never wait for each other.
 */
export async function recordOrderChange(tx: Tx, before: Order, after: Order): Promise<void> {
  if (after.kind !== 'purchase' || after.state === before.state) return;
  if (after.shippedAt && !before.shippedAt) {
    countShipment(tx, after, after.shippedAt, await readHolidays(tx));
  } else if (after.state === 'confirmed' || after.state === 'refunded') {
    countEnding(tx, after, await readHolidays(tx));
  }
}
