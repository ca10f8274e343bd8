import { before, DAY, OPEN_ORDER_STATES, type Order } from '@danchu/domain';
import { transact, type Tx } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';

/** The five years that Korean law asks, which hold two leap days at most. */
const RETENTION_PERIOD = (5 * 365 + 2) * DAY;

/** The period starts at the last event or movement of money, and only once nothing is outstanding. */
async function isPastRetention(tx: Tx, order: Order) {
  const [payout, ledgerEntries] = await Promise.all([
    tx.find('payouts', order.id),
    tx.list(tx.db.collection('ledger').where('orderId', '==', order.id)),
  ]);
  if (OPEN_ORDER_STATES.includes(order.state) || order.refund === 'pending') return false;
  if (payout && payout.state !== 'sent' && payout.state !== 'void') return false;

  const cutoff = before(tx.now, RETENTION_PERIOD);
  return (
    order.timeline.every(({ happenedAt }) => happenedAt < cutoff) &&
    ledgerEntries.every(({ createdAt }) => createdAt < cutoff)
  );
}

async function eraseExpiredAddresses(tx: Tx, orderId: string) {
  const order = await tx.get('orders', orderId);
  if (!(await isPastRetention(tx, order))) return;
  tx.update('orders', orderId, {
    addressSnapshot: null,
    itemReturn: order.itemReturn && { ...order.itemReturn, address: null },
  });
}

export const addressRetentionSweep: Sweep = {
  due: ({ db, clock }) =>
    db
      .collection('orders')
      .where('createdAt', '<', before(clock.now(), RETENTION_PERIOD))
      .orderBy('createdAt')
      // Sorting by a field leaves out the documents that lack it: here, the orders with no address.
      .orderBy('addressSnapshot.postcode'),
  job: {
    name: 'eraseOrderAddresses',
    lane: 'bulk',
    run: (ctx, { id }) => transact(ctx, (tx) => eraseExpiredAddresses(tx, id)),
  },
};
