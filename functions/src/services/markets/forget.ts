import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';

export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  const theirs: Query<unknown>[] = [
    db.collection('markets').where('sellerId', '==', userId),
    db.collection('marketReminders').where('userId', '==', userId),
    db.collection('holdWatches').where('userId', '==', userId),
  ];
  for (const query of theirs) {
    for await (const page of db.pages(query)) {
      const batch = db.firestore.batch();
      for (const { ref } of page) batch.delete(ref);
      await batch.commit();
    }
  }
}
