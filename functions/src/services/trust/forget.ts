import type { Context } from '../../core/context';

/** Reviews that the member wrote stay, unnamed, since they are part of other sellers' records. */
export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  await db.deleteEach(db.collection('influencerApplications').where('userId', '==', userId));
  await db.deleteEach(db.collection('handles').where('userId', '==', userId));
  await db.deleteEach(db.collection('customers').where('sellerId', '==', userId));
  await db.deleteEach(db.collection('reviews').where('sellerId', '==', userId));
  await db.writeEach(db.collection('reviews').where('buyerId', '==', userId), (batch, reference) =>
    batch.update(reference, { buyerId: null, buyerNickname: null }),
  );
}
