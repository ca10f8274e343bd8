import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import {
  choiceField,
  digitsField,
  idField,
  newIdField,
  paragraphsField,
  photoKeysField,
  postalAddressSchema,
  priceField,
  reasonField,
  shippingFeeField,
} from '../fields';
import { CARRIER_IDS, CARRIERS, fitsCarrier } from './carriers';
import { DISPUTE_REASONS, type OrderState } from './documents';

export type OrderRefusal =
  | 'just_sold'
  | 'item_unavailable'
  | 'own_item'
  | 'market_not_open'
  | 'price_changed' // {priceWon, shippingFeeWon}
  | 'too_many_holds' // {max}
  | 'buying_paused' // {minutes}
  | 'hold_ended'
  | 'coupon_unusable'
  | 'coupon_in_use'
  | 'promotion_used_up'
  | 'order_moved_on'
  | 'too_early_to_cancel'
  | 'tracking_number_length' // {carrier, digits}
  | 'tracking_number_reused'
  | 'nothing_to_return'
  | 'too_many_statements' // {max}
  | 'own_order';

const onOrder = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.object({ orderId: idField, ...entries });

const step = action({ access: 'member', input: onOrder({}) });
const addressStep = action({ access: 'member', input: onOrder({ address: postalAddressSchema }) });

const parcelStep = action({
  access: 'member',
  input: v.pipe(
    onOrder({ carrier: choiceField(CARRIER_IDS), trackingNo: digitsField }),
    v.forward(
      v.check(
        (parcel) => fitsCarrier(parcel),
        ({ input: { carrier } }) =>
          problem('tracking_number_length', {
            carrier,
            digits: CARRIERS[carrier].digits?.join('/') ?? '',
          }),
      ),
      ['trackingNo'],
    ),
  ),
});

const MAX_NOTE_LENGTH = 1_000;
const evidencePhotos = v.nullish(photoKeysField({ min: 0 }), []);

export const orderActions = {
  reserve: action({
    access: 'member',
    input: v.object({ itemId: idField, price: priceField, shippingFee: shippingFeeField }),
    result: returns<{ orderId: string }>(),
  }),
  pay: action({
    access: 'member',
    rateLimit: { calls: 300, minutes: 10 },
    input: onOrder({
      address: postalAddressSchema,
      couponId: v.nullish(idField, null),
      /** Where the gateway sends the buyer back. Anything but the app's own links is ignored. */
      returnUrl: v.nullish(v.pipe(v.string(), v.maxLength(500)), null),
    }),
    result: returns<{ payUrl: string | null }>(),
  }),
  /** The browser's return is only a hint: this asks the gateway. */
  checkPayment: action({
    access: 'member',
    input: onOrder({}),
    result: returns<{ state: OrderState }>(),
  }),
  cancel: step,
  askToCancel: step,
  givePrizeAddress: addressStep,
  /** On a shipped order, this corrects the tracking number. */
  ship: parcelStep,
  markDelivered: step,
  confirm: step,
  dispute: action({
    access: 'member',
    input: onOrder({
      reason: choiceField(DISPUTE_REASONS),
      note: v.nullish(paragraphsField({ min: 0, max: MAX_NOTE_LENGTH }), ''),
      photoKeys: evidencePhotos,
    }),
  }),
  addStatement: action({
    access: 'member',
    input: onOrder({
      id: newIdField,
      note: paragraphsField({ max: MAX_NOTE_LENGTH }),
      photoKeys: evidencePhotos,
    }),
  }),
  withdrawDispute: step,
  /** With an address, the seller asks for the item back first. */
  acceptRefund: action({
    access: 'member',
    input: onOrder({ returnAddress: v.nullish(postalAddressSchema, null) }),
  }),
  giveReturnAddress: addressStep,
  shipReturn: parcelStep,
  receiveReturn: step,
};

export const disputeAdminActions = {
  resolveDispute: action({
    access: 'operator',
    input: onOrder({
      outcome: choiceField(['refund', 'release']),
      reason: reasonField,
      /** The buyer's reason unless given. */
      upheldReason: v.nullish(choiceField(DISPUTE_REASONS), null),
      returnFirst: v.nullish(v.boolean(), false),
    }),
  }),
};
