/** What a promotion is worth on one order. */
export interface Benefit {
  value: number;
  valueType: 'amount' | 'percent';
  /** The most that a percent gives on one order. */
  capPerOrder: number;
}

export const DEFAULT_CAP_PER_ORDER = 30_000;

export const PROMOTION_KINDS = ['coupon', 'payout_bonus'] as const;

export interface Promotion extends Benefit {
  id: string;
  title: string;
  bannerKey: string | null;
  kind: (typeof PROMOTION_KINDS)[number];
  startsAt: Date;
  endsAt: Date;
  active: boolean;
  maxUses: number | null;
  maxUsesPerSeller: number | null;
}

export const isRunning = (promotion: Promotion, now: Date): boolean =>
  promotion.active && promotion.startsAt <= now && now < promotion.endsAt;

/** One member's claim on a promotion. Its worth and window are the promotion's at the time of use. */
export interface Coupon {
  id: string;
  userId: string;
  promotionId: string;
  /** The order that is being paid with it. */
  lockedOrderId: string | null;
  usedOrderId: string | null;
  expiresAt: Date;
}

/** How often a promotion was used: in all under its own id, and for one seller under `idOf(sellerId, id)`. */
export interface PromotionUses {
  count: number;
}

export const hasUsesLeft = (promotion: Promotion, inAll = 0, forSeller = 0): boolean =>
  inAll < (promotion.maxUses ?? Infinity) && forSeller < (promotion.maxUsesPerSeller ?? Infinity);

export interface PromotionCollections {
  promotions: Promotion;
  coupons: Coupon;
  promotionUses: PromotionUses;
}
