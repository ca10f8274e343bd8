import { after, DAY, idOf, type Account, type FormerAccount } from '@danchu/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { Database } from '../../core/database';
import type { Tx } from '../../core/transaction';
import { readHolds } from '../orders/holds';
import { suspendSeller } from '../trust/suspension';
import { hashEmail } from './emailHash';

/** The counters whose id is `idOf(userId, subject)`. It takes no lock, so use it only for a deleted account. */
export async function listCounters(
  db: Database,
  name: 'promotionUses' | 'rateLimits',
  userId: string,
) {
  const prefix = idOf(userId, '');
  const { docs } = await db
    .collection(name)
    .where(FieldPath.documentId(), '>=', prefix)
    .where(FieldPath.documentId(), '<', `${prefix}\uf8ff`)
    .get();
  return docs.map((snapshot) => ({
    subject: snapshot.id.slice(prefix.length),
    counter: snapshot.data(),
  }));
}

/** Records what a new account with the same e-mail address inherits from one that is being deleted. */
export async function createFormerAccount(tx: Tx, { id, email }: Account) {
  const unexpiredCoupons = tx.db
    .collection('coupons')
    .where('userId', '==', id)
    .where('expiresAt', '>', tx.now)
    .orderBy('expiresAt', 'desc');
  const [coupons, holds] = await Promise.all([tx.list(unexpiredCoupons), readHolds(tx, id)]);
  const usedCoupons = coupons.filter(({ usedOrderId }) => usedOrderId !== null);

  tx.create('formerAccounts', id, {
    id,
    emailHash: hashEmail(email),
    successorId: null,
    usedCouponPromotionIds: usedCoupons.map(({ promotionId }) => promotionId),
    abandonedHolds: holds.abandoned,
    suspension: null,
    // No rate limit or abandoned hold counts for longer.
    dueAt: after(tx.now, DAY),
  });
}

async function transferCounters(tx: Tx, { id, abandonedHolds }: FormerAccount, userId: string) {
  tx.set('holds', userId, { open: [], abandoned: abandonedHolds });
  for (const name of ['promotionUses', 'rateLimits'] as const) {
    for (const { subject, counter } of await listCounters(tx.db, name, id)) {
      const count = FieldValue.increment(counter.count);
      tx.merge(name, idOf(userId, subject), { ...counter, count });
      tx.delete(name, idOf(id, subject));
    }
  }
}

/** Gives the new account `userId` the limits of the deleted accounts that had `email`. */
export async function inheritFormerAccounts(tx: Tx, userId: string, email: string) {
  const query = tx.db.collection('formerAccounts').where('emailHash', '==', hashEmail(email));
  const formerAccounts = await tx.list(query);
  for (const { id } of formerAccounts) {
    tx.update('formerAccounts', id, { successorId: userId, abandonedHolds: [], suspension: null });
  }

  // The earlier ones have passed their counters on to the latest.
  const latest = formerAccounts.find(({ successorId }) => successorId === null);
  if (latest) await transferCounters(tx, latest, userId);
  const suspension = formerAccounts.find((account) => account.suspension)?.suspension;
  if (suspension) await suspendSeller(tx, userId, suspension);
}

/** Suspends the account with which a deleted seller joined again, or else the next one that they create. */
export async function suspendDeletedSeller(
  tx: Tx,
  sellerId: string,
  cause: { reason: string; orderId: string | null },
) {
  const formerAccount = await tx.find('formerAccounts', sellerId);
  if (!formerAccount) return;
  const { successorId } = formerAccount;
  if (successorId && (await tx.find('users', successorId))) {
    await suspendSeller(tx, successorId, cause);
  } else {
    tx.update('formerAccounts', sellerId, { suspension: { ...cause, createdAt: tx.now } });
  }
}

export async function hasFormerAccountUsedCoupon(
  db: Database,
  userId: string,
  promotionId: string,
) {
  const query = db.collection('formerAccounts').where('successorId', '==', userId);
  const formerAccounts = await db.list(query);
  return formerAccounts.some((account) => account.usedCouponPromotionIds.includes(promotionId));
}
