import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import { choiceField, idField, lineField, mediaKeyField, timeField, wonField } from '../fields';
import { countField } from '../fields/count';
import { DEFAULT_CAP_PER_ORDER, PROMOTION_KINDS } from './documents';

export type PromotionRefusal =
  | 'count_out_of_range' // {max}
  | 'ends_before_start'
  | 'promotion_kind_fixed'
  | 'promotion_not_running';

const worthField = wonField({ min: 10, max: 50_000_000 });
const useLimitField = v.nullish(countField({ max: 10_000_000 }), null);

const terms = {
  id: idField,
  title: lineField({ max: 60 }),
  kind: choiceField(PROMOTION_KINDS),
  startsAt: timeField,
  endsAt: timeField,
  active: v.boolean(),
  bannerKey: v.nullish(mediaKeyField, null),
  capPerOrder: v.nullish(worthField, DEFAULT_CAP_PER_ORDER),
  maxUses: useLimitField,
  maxUsesPerSeller: useLimitField,
};

export const promotionActions = {
  claimCoupon: action({
    access: 'member',
    input: v.object({ promotionId: idField }),
    result: returns<{ couponId: string }>(),
  }),
};

export const promotionAdminActions = {
  savePromotion: action({
    access: 'operator',
    input: v.pipe(
      v.variant('valueType', [
        v.object({ ...terms, valueType: v.literal('amount'), value: worthField }),
        v.object({ ...terms, valueType: v.literal('percent'), value: countField({ max: 100 }) }),
      ]),
      v.forward(
        v.check(({ startsAt, endsAt }) => startsAt < endsAt, problem('ends_before_start')),
        ['endsAt'],
      ),
    ),
  }),
};
