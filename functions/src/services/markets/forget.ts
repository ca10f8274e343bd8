import type { Context } from '../../core/context';

export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  await db.deleteEach(db.collection('markets').where('sellerId', '==', userId));
  await db.deleteEach(db.collection('marketReminders').where('userId', '==', userId));
  await db.deleteEach(db.collection('holdWatches').where('userId', '==', userId));
}
