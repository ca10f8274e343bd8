import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';

/** Reviews that the member wrote stay, unnamed, since they are part of other sellers' records. */
export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  async function forEach(
    query: Query<unknown>,
    write: (batch: WriteBatch, ref: DocumentReference<unknown>) => void,
  ) {
    for await (const page of db.pages(query)) {
      const batch = db.firestore.batch();
      for (const { ref } of page) write(batch, ref);
      await batch.commit();
    }
  }

  for (const owned of [
    db.collection('influencerApplications').where('userId', '==', userId),
    db.collection('handles').where('userId', '==', userId),
    db.collection('customers').where('sellerId', '==', userId),
    db.collection('reviews').where('sellerId', '==', userId),
  ]) {
    await forEach(owned, (batch, ref) => batch.delete(ref));
  }
  await forEach(db.collection('reviews').where('buyerId', '==', userId), (batch, ref) =>
    batch.update(ref, { buyerId: null, buyerNickname: null }),
  );
}
