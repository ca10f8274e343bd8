import type { Context } from '../../core/context';

export async function forgetMember({ db }: Context, userId: string): Promise<void> {
  for await (const page of db.pages(db.collection('coupons').where('userId', '==', userId)))
    await Promise.all(page.map((coupon) => coupon.ref.delete()));
}
