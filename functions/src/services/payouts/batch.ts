import { dayOf, isBusinessDay, Refusal } from '@danchu/domain';
import { gatewayOf } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type Sweep } from '../../workers/jobs';
import { runSweep } from '../../workers/sweep';
import { readHolidays } from '../holidays/table';
import { RESCHEDULED } from './schedule';
import { tellSeller, transferJob } from './transfer';

/** Giving a payout its transfer id is what keeps two batches from sending it twice. True if it did. */
async function startTransfer(tx: Tx, payoutId: string): Promise<boolean> {
  const payout = await tx.get('payouts', payoutId);
  if (payout.state !== 'scheduled' || payout.transferId || payout.awaitsAccount) return false;

  if (!(await tx.find('bankTokens', payout.sellerId))) {
    tx.update('payouts', payoutId, { awaitsAccount: true });
    tellSeller(tx, payout, 'payout_needs_account', payoutId);
    return false;
  }
  const transferId = tx.db.newId();
  tx.update('payouts', payoutId, { transferId });
  enqueue(tx, transferJob, transferId, { payoutId, transferId });
  return true;
}

const batch = (onStarted?: () => void): Sweep => ({
  async due({ db, clock }) {
    const today = dayOf(clock.now());
    if (!isBusinessDay(today, await readHolidays(db))) return null;
    return db
      .collection('payouts')
      .where('state', '==', 'scheduled')
      .where('transferId', '==', null)
      .where('awaitsAccount', '==', false)
      .where('scheduledFor', '<=', today)
      .orderBy('scheduledFor');
  },
  job: {
    name: 'start_payout',
    lane: 'money',
    async run(ctx, { id }) {
      if (await transact(ctx, (tx) => startTransfer(tx, id))) onStarted?.();
    },
  },
});

export const payoutSweep = batch();

export const releasePayouts: Handler<'admin', 'releasePayouts'> = async (ctx) => {
  gatewayOf(ctx);
  if (!(await payoutSweep.due(ctx))) throw new Refusal('not_a_business_day');
  let released = 0;
  await runSweep(
    ctx,
    batch(() => (released += 1)),
  );
  return { released };
};

export const retryPayout: Handler<'admin', 'retryPayout'> = (ctx, _operator, { orderId }) =>
  transact(ctx, async (tx) => {
    const { state } = await tx.get('payouts', orderId);
    if (state === 'failed') tx.update('payouts', orderId, RESCHEDULED);
  });
