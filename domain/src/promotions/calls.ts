import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import {
  choiceField,
  countField,
  idField,
  lineField,
  mediaKeyField,
  newIdField,
  optionalNumericInput,
  timeField,
  wonField,
} from '../fields';
import { DEFAULT_CAP_PER_ORDER, PROMOTION_KINDS } from './documents';

export type PromotionRefusal =
  | 'count_out_of_range' // {max}
  | 'coupon_used_before'
  | 'ends_before_start'
  | 'promotion_kind_fixed'
  | 'promotion_not_running';

const worthField = wonField({ min: 10, max: 50_000_000 });

/** Null, for no limit, when left empty. */
const limitField = optionalNumericInput(countField({ max: 10_000_000 }));

const terms = {
  id: newIdField,
  title: lineField({ max: 60 }),
  kind: choiceField(PROMOTION_KINDS),
  startsAt: timeField,
  endsAt: timeField,
  active: v.boolean(),
  bannerKey: v.nullish(mediaKeyField, null),
  maxUses: limitField,
  maxUsesPerSeller: limitField,
};

const capField = v.nullish(worthField, DEFAULT_CAP_PER_ORDER);

const percentTerms = v.object({
  ...terms,
  valueType: v.literal('percent'),
  value: countField({ max: 100 }),
  capPerOrder: capField,
});

const amountTerms = v.object({
  ...terms,
  valueType: v.literal('amount'),
  value: worthField,
  // An amount has no cap, so whatever is left in that hidden field cannot block the form.
  capPerOrder: v.fallback(capField, DEFAULT_CAP_PER_ORDER),
});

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
      v.variant('valueType', [amountTerms, percentTerms]),
      v.forward(
        v.check(({ startsAt, endsAt }) => startsAt < endsAt, problem('ends_before_start')),
        ['endsAt'],
      ),
    ),
  }),
};
