import {
  after,
  HOLD_TIME,
  listingOf,
  withSchedule,
  type Item,
  type Purchase,
} from '@danchu/domain';

/** What has not happened to an order yet. */
export const UNTOUCHED = {
  discount: 0,
  couponId: null,
  addressSnapshot: null,
  paymentId: null,
  refund: null,
  carrier: null,
  trackingNo: null,
  itemReturn: null,
  holdEndsAt: null,
  paidAt: null,
  shipByAt: null,
  autoRefundAt: null,
  cancelAskedAt: null,
  shippedAt: null,
  autoConfirmAt: null,
  confirmedAt: null,
  remindAt: null,
  dueAt: null,
  waitsOn: null,
};

export function newPurchase(id: string, item: Item, buyerId: string, now: Date) {
  return withSchedule<Purchase & { holdEndsAt: Date }>(
    {
      ...UNTOUCHED,
      id,
      kind: 'purchase',
      itemId: item.id,
      buyerId,
      sellerId: item.sellerId,
      marketId: item.marketId,
      listing: listingOf(item),
      itemPrice: item.price,
      shippingFee: item.shippingFee,
      total: item.price + item.shippingFee,
      state: 'pending_payment',
      wasPaid: false,
      timeline: [{ event: 'reserve', by: 'buyer', happenedAt: now }],
      createdAt: now,
      holdEndsAt: after(now, HOLD_TIME),
    },
    now,
  );
}
