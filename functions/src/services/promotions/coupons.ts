import { hasUsesLeft, idOf, isRunning, Refusal } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { resumeQuery, type JobKind } from '../../workers/jobs';
import { hasFormerAccountUsedCoupon } from '../accounts/formerAccounts';

export const claimCoupon: Handler<'events', 'claimCoupon'> = async (
  ctx,
  member,
  { promotionId },
) => {
  if (await hasFormerAccountUsedCoupon(ctx.db, member.id, promotionId)) {
    throw new Refusal('coupon_used_before');
  }
  const couponId = idOf(member.id, promotionId);
  // Read without a lock, so that a rush of claims never holds up someone who is paying.
  const uses = await ctx.db.find('promotionUses', promotionId);

  await transact(ctx, async (tx) => {
    if (await tx.find('coupons', couponId)) return;
    const promotion = await tx.get('promotions', promotionId);
    if (promotion.kind !== 'coupon') throw new Refusal('not_found');
    if (!isRunning(promotion, tx.now)) throw new Refusal('promotion_not_running');
    if (!hasUsesLeft(promotion, uses?.count)) throw new Refusal('promotion_used_up');

    tx.create('coupons', couponId, {
      id: couponId,
      userId: member.id,
      promotionId,
      lockedOrderId: null,
      usedOrderId: null,
      expiresAt: promotion.endsAt,
    });
  });
  return { couponId };
};

/** A coupon expires with its promotion, also when the operator moves the end. */
export const couponExpiryJob: JobKind<{ promotionId: string; expiresAt: Date }> = {
  name: 'moveCouponExpiry',
  lane: 'bulk',
  async run({ db }, { promotionId, expiresAt }, { cursor, checkpoint }) {
    const claimed = db.collection('coupons').where('promotionId', '==', promotionId);
    for await (const page of db.pages(resumeQuery(claimed, cursor))) {
      const batch = db.firestore.batch();
      for (const coupon of page) batch.update(coupon.ref, { expiresAt });
      await checkpoint(page.at(-1)?.id ?? '', batch);
    }
  },
};
