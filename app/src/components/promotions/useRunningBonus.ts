import { largestBonus, worthOf, type Promotion } from '@danchu/domain';
import { useState } from 'react';
import { useHasUsesLeft } from './useHasUsesLeft';
import { useRunningPromotions } from './useRunningPromotions';

/** The bonus that this member would get if a sale at that price were confirmed now. */
export function useRunningBonus(
  itemPrice: number | null,
): { promotion: Promotion; worth: number } | null {
  const [exhaustedIds, setExhaustedIds] = useState<string[]>([]);
  const bonuses = useRunningPromotions().filter(
    ({ id, kind }) => kind === 'payout_bonus' && !exhaustedIds.includes(id),
  );
  const promotion = largestBonus(bonuses, itemPrice ?? 0);
  const hasUsesLeft = useHasUsesLeft(promotion);
  if (!promotion) return null;

  // Like the server, fall back to the next largest. React discards this render's result.
  if (!hasUsesLeft) setExhaustedIds([...exhaustedIds, promotion.id]);
  return { promotion, worth: worthOf(promotion, itemPrice ?? 0) };
}
