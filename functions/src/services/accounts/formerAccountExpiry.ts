import { after, before, DAY, FAKE_REPORT_DAYS, type FormerAccount } from '@danchu/domain';
import { transact, type Tx } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';
import { listCounters } from './formerAccounts';

const SUSPENSION_RETENTION = 365 * DAY;

const hasRecentSuspension = ({ suspension }: FormerAccount, now: Date) =>
  suspension !== null && now < after(suspension.createdAt, SUSPENSION_RETENTION);

/** Reads each promotion's current end, which the operator may have moved. */
async function hasPromotionLimit(tx: Tx, { id, usedCouponPromotionIds }: FormerAccount) {
  const sellerUses = await listCounters(tx.db, 'promotionUses', id);
  const promotions = await tx.db.list(tx.db.collection('promotions').where('endsAt', '>', tx.now));
  return promotions.some(
    (promotion) =>
      usedCouponPromotionIds.includes(promotion.id) ||
      (promotion.maxUsesPerSeller !== null &&
        sellerUses.some(({ subject }) => subject === promotion.id)),
  );
}

/** Whether a report on the seller is open, or a buyer can still report a counterfeit. */
async function isOpenToReports(tx: Tx, sellerId: string) {
  const openCases = tx.db
    .collection('reportCases')
    .where('sellerId', '==', sellerId)
    .where('state', '==', 'open');
  // A payout is created when its order is confirmed.
  const recentPayouts = tx.db
    .collection('payouts')
    .where('sellerId', '==', sellerId)
    .where('createdAt', '>', before(tx.now, FAKE_REPORT_DAYS * DAY))
    .orderBy('createdAt', 'desc');
  const matches = await Promise.all([tx.list(openCases.limit(1)), tx.list(recentPayouts.limit(1))]);
  return matches.flat().length > 0;
}

async function deleteUnlessNeeded(tx: Tx, id: string) {
  const formerAccount = await tx.find('formerAccounts', id);
  if (!formerAccount) return;
  const isNeeded =
    hasRecentSuspension(formerAccount, tx.now) ||
    (await hasPromotionLimit(tx, formerAccount)) ||
    (await isOpenToReports(tx, id));
  if (isNeeded) tx.update('formerAccounts', id, { dueAt: after(tx.now, DAY) });
  else tx.delete('formerAccounts', id);
}

export const formerAccountSweep: Sweep = {
  due: ({ db, clock }) =>
    db.collection('formerAccounts').where('dueAt', '<=', clock.now()).orderBy('dueAt'),
  job: {
    name: 'expireFormerAccount',
    lane: 'bulk',
    run: (ctx, { id }) => transact(ctx, (tx) => deleteUnlessNeeded(tx, id)),
  },
};
