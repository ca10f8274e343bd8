import type { Context } from '../../core/context';

export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  await db.deleteEach(db.collection('coupons').where('userId', '==', userId));
}
