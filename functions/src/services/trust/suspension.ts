import { idOf, Refusal } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { notify } from '../notifications/notify';
import { requireImpartial } from './impartial';
import { alignWithStanding } from './standingJobs';

const MAX_ORDERS_NAMED = 10;

function announceStanding(
  tx: Tx,
  sellerId: string,
  type: 'seller_suspended' | 'seller_reinstated' | 'seller_banned',
  reason: string,
) {
  tx.update('users', sellerId, {
    'record.suspended': type !== 'seller_reinstated',
    'record.standingChangedAt': tx.now,
  });
  notify(tx, sellerId, { type, payload: { reason } }, idOf(tx.now.getTime()));
  alignWithStanding(tx, sellerId);
}

/** Buy, publishing, payments and payouts obey the suspension at once; jobs then hide the items. */
export async function suspendSeller(
  tx: Tx,
  sellerId: string,
  { reason, orderId }: { reason: string; orderId?: string | null },
): Promise<void> {
  const standing = await tx.find('suspensions', sellerId);
  const named = new Set(standing?.orderIds);
  if (orderId) named.add(orderId);
  const orderIds = [...named].slice(-MAX_ORDERS_NAMED);
  if (standing) return tx.update('suspensions', sellerId, { orderIds });

  tx.create('suspensions', sellerId, {
    id: sellerId,
    state: 'under_review',
    reason,
    orderIds,
    createdAt: tx.now,
  });
  announceStanding(tx, sellerId, 'seller_suspended', reason);
}

/** Reinstating also lifts a ban, which is how an appeal is granted. */
export const decideSuspension: Handler<'admin', 'decideSuspension'> = (
  ctx,
  operator,
  { sellerId, outcome, reason },
) =>
  transact(ctx, async (tx) => {
    const suspension = await tx.find('suspensions', sellerId);
    if (!suspension) {
      if (outcome === 'ban') throw new Refusal('already_decided');
      return;
    }
    const orders = await Promise.all(suspension.orderIds.map((id) => tx.get('orders', id)));
    requireImpartial(operator, [sellerId, ...orders.map(({ buyerId }) => buyerId)]);

    if (outcome === 'reinstate') {
      tx.delete('suspensions', sellerId);
      announceStanding(tx, sellerId, 'seller_reinstated', reason);
    } else if (suspension.state !== 'banned') {
      tx.update('suspensions', sellerId, { state: 'banned', reason });
      announceStanding(tx, sellerId, 'seller_banned', reason);
    }
  });
