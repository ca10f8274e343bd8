import { DAY } from '../time';
import type { SellerRecord } from './documents';

/**
 * The published rule for the "Trusted seller" mark. It looks at buyers, not orders, so a few
 * friends who buy again and again can neither earn the mark nor bury other people's trouble.
 */
export const TRUSTED_RULE = {
  /** How many of the latest different buyers it looks at, each by their last order. */
  recentBuyers: 20,
  /** A smooth order counts only if its buyer paid this much for the item. Trouble always counts. */
  minPaid: 10_000,
  minSmooth: 10,
  maxLate: 2,
  maxRefunded: 1,
  minDaysSelling: 30,
} as const;

export interface ConditionProgress {
  condition: 'smooth' | 'daysSelling' | 'late' | 'refunded' | 'payoutAccount';
  value: number;
  target: number;
  met: boolean;
}

/** Where a seller stands on each condition. */
export function trustedProgress(record: SellerRecord, now: Date): ConditionProgress[] {
  const { smooth, late, refunded } = record.recentBuyers;
  const daysSelling = Math.floor((now.getTime() - (record.firstSaleAt ?? now).getTime()) / DAY);
  const atLeast = (value: number, target: number) => ({ value, target, met: value >= target });
  const atMost = (value: number, target: number) => ({ value, target, met: value <= target });
  return [
    { condition: 'smooth', ...atLeast(smooth, TRUSTED_RULE.minSmooth) },
    { condition: 'daysSelling', ...atLeast(Math.max(0, daysSelling), TRUSTED_RULE.minDaysSelling) },
    { condition: 'late', ...atMost(late, TRUSTED_RULE.maxLate) },
    { condition: 'refunded', ...atMost(refunded, TRUSTED_RULE.maxRefunded) },
    { condition: 'payoutAccount', ...atLeast(Number(record.payoutAccountVerified), 1) },
  ];
}

export const isTrustedSeller = (record: SellerRecord, now: Date): boolean =>
  !record.suspended && trustedProgress(record, now).every(({ met }) => met);
