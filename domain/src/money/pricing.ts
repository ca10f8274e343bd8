import type { Benefit } from '../promotions';

export const FEE_PERCENT = 5;
/** No card can be charged less. */
const MIN_CHARGE = 100;

interface Prices {
  itemPrice: number;
  shippingFee: number;
}

/** A percentage, rounded down to 10 won. */
const percentOf = (amount: number, percent: number): number =>
  Math.floor((amount * percent) / 1_000) * 10;

/** What a coupon or bonus is worth on an item. */
export const worthOf = (benefit: Benefit, itemPrice: number): number =>
  benefit.valueType === 'amount'
    ? benefit.value
    : Math.min(percentOf(itemPrice, benefit.value), benefit.capPerOrder);

export function buyerPays({ itemPrice, shippingFee }: Prices, coupon: Benefit | null) {
  const full = itemPrice + shippingFee;
  const rest = full - (coupon ? Math.min(worthOf(coupon, itemPrice), itemPrice) : 0);
  const total = rest === 0 ? 0 : Math.max(rest, MIN_CHARGE);
  return { discount: full - total, total };
}

/** Danchu pays for coupons, so a discount plays no part here. */
export function sellerGets({ itemPrice, shippingFee }: Prices) {
  const fee = percentOf(itemPrice, FEE_PERCENT);
  return { fee, amount: itemPrice + shippingFee - fee };
}

/** Of several bonuses, the one worth most on this item. */
export function largestBonus<B extends Benefit>(bonuses: B[], itemPrice: number): B | undefined {
  return [...bonuses].sort((a, b) => worthOf(b, itemPrice) - worthOf(a, itemPrice))[0];
}

/** What reaches the seller's bank. */
export const transferOf = (payout: { amount: number; bonus: number }): number =>
  payout.amount + payout.bonus;
