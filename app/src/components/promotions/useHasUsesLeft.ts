import { hasUsesLeft, type Promotion } from '@danchu/domain';
import { useRead } from '../../api';
import { usesBySeller, usesOfPromotion } from '../../api/queries/promotions';
import { useMyId } from '../../session';

/** Whether a promotion's limits leave a use for this member. It reads only the counts that a limit needs. */
export function useHasUsesLeft(promotion: Promotion | undefined): boolean {
  const myId = useMyId();
  const limitsMe = promotion?.kind === 'payout_bonus' && promotion.maxUsesPerSeller !== null;
  const inAll = useRead(promotion?.maxUses ? usesOfPromotion(promotion.id) : null);
  const mine = useRead(limitsMe && myId ? usesBySeller(myId, promotion.id) : null);
  return promotion !== undefined && hasUsesLeft(promotion, inAll.data?.count, mine.data?.count);
}
