import { Refusal } from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { releasePhotos } from '../photos/removal';
import { couponExpiryJob } from './coupons';

export const savePromotion: Handler<'admin', 'savePromotion'> = (ctx, operator, promotion) =>
  transact(ctx, async (tx) => {
    const { id, kind, bannerKey, endsAt } = promotion;
    const stored = await tx.find('promotions', id);
    if (stored && stored.kind !== kind) throw new Refusal('promotion_kind_fixed');
    if (bannerKey !== stored?.bannerKey) requireOwnPhotos(operator, [bannerKey]);

    tx.set('promotions', id, promotion);
    releasePhotos(tx, [stored?.bannerKey], [bannerKey]);
    if (stored && stored.endsAt.getTime() !== endsAt.getTime())
      enqueue(tx, couponExpiryJob, id, { promotionId: id, expiresAt: endsAt });
  });
