import { nicknameKey, OPEN_ORDER_STATES, Refusal, type PayoutState } from '@danchu/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';
import { forgetMember as forgetInDraws } from '../draws/forget';
import { forgetMember as forgetInItems } from '../items/forget';
import { forgetMember as forgetInMarkets } from '../markets/forget';
import { schedulePhotoRemoval } from '../photos/removal';
import { forgetMember as forgetInPromotions } from '../promotions/forget';
import { forgetMember as forgetInTrust } from '../trust/forget';
import { forgetMember as forgetInWardrobes } from '../wardrobes/forget';
import { deleteAuthUser } from './authUsers';
import { createFormerAccount } from './formerAccounts';

const UNSENT: PayoutState[] = ['scheduled', 'held', 'failed'];

async function requireNothingOpen(tx: Tx, userId: string) {
  const anyIn = async (query: Query<unknown>) => (await tx.list(query.limit(1))).length > 0;
  const openOrders = tx.db.collection('orders').where('state', 'in', OPEN_ORDER_STATES);
  const unsentPayouts = tx.db.collection('payouts').where('state', 'in', UNSENT);
  const [suspension, isBuying, isSelling, isOwed] = await Promise.all([
    tx.find('suspensions', userId),
    anyIn(openOrders.where('buyerId', '==', userId)),
    anyIn(openOrders.where('sellerId', '==', userId)),
    anyIn(unsentPayouts.where('sellerId', '==', userId)),
  ]);
  if (suspension) throw new Refusal('deletion_while_suspended');
  if (isBuying || isSelling) throw new Refusal('deletion_with_open_order');
  if (isOwed) throw new Refusal('deletion_with_unsent_payout');
}

async function forgetPrivateData({ db }: Context, userId: string) {
  for (const name of ['addresses', 'notifications', 'bankTokens', 'bankClaims'] as const) {
    await db.deleteEach(db.collection(name).where('userId', '==', userId));
  }
  await db.doc('bankAccounts', userId).delete();
  await db.doc('holds', userId).delete();
}

const forgetPhotos = (ctx: Context, userId: string) =>
  transact(ctx, (tx) => schedulePhotoRemoval(tx, userId));

/** Draws go early, so that no one wins after leaving, and notifications once nothing can add one. */
const STEPS = [
  deleteAuthUser,
  forgetInDraws,
  forgetInItems,
  forgetInMarkets,
  forgetInWardrobes,
  forgetInTrust,
  forgetInPromotions,
  forgetPrivateData,
  forgetPhotos,
];

export const forgetMemberJob: JobKind<{ userId: string }> = {
  name: 'forgetMember',
  lane: 'bulk',
  async run(ctx, { userId }, { cursor, checkpoint }) {
    for (const [index, step] of STEPS.entries()) {
      if (index < Number(cursor)) continue;
      await step(ctx, userId);
      await checkpoint(String(index + 1));
    }
  },
};

/** Buy reads the departure in its own transaction, so a sale either blocks this or is refused. */
export const deleteAccount: Handler<'account', 'deleteAccount'> = async (ctx, { uid: userId }) => {
  await transact(ctx, async (tx) => {
    const user = await tx.find('users', userId);
    if (!user) return;
    await requireNothingOpen(tx, userId);
    await createFormerAccount(tx, await tx.get('accounts', userId));
    tx.create('departures', userId, { id: userId, includesPhotos: true, createdAt: tx.now });
    tx.delete('users', userId);
    tx.delete('accounts', userId);
    tx.delete('nicknames', nicknameKey(user.nickname));
    enqueue(tx, forgetMemberJob, userId, { userId });
  });
  // The job does this too; doing it now frees the address for a new account at once.
  await deleteAuthUser(ctx, userId);
};
