import { largestBonus, worthOf, type Promotion } from '@danchu/domain';
import { useHasUsesLeft } from './useHasUsesLeft';
import { useRunningPromotions } from './useRunningPromotions';

/** The bonus that this member would get if a sale at that price were confirmed now. */
export function useRunningBonus(
  itemPrice: number | null,
): { promotion: Promotion; worth: number } | null {
  const bonuses = useRunningPromotions().filter(({ kind }) => kind === 'payout_bonus');
  const promotion = largestBonus(bonuses, itemPrice ?? 0);
  const isOnOffer = useHasUsesLeft(promotion);
  return promotion && isOnOffer ? { promotion, worth: worthOf(promotion, itemPrice ?? 0) } : null;
}
