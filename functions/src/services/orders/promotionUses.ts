import { hasUsesLeft, idOf, type Promotion } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Tx } from '../../core/transaction';

/** A count is read only where a limit needs it, since reading locks it against other orders. */
export async function isWithinLimits(
  tx: Tx,
  promotion: Promotion,
  sellerId: string,
): Promise<boolean> {
  const [inAll, forSeller] = await Promise.all([
    promotion.maxUses === null ? undefined : tx.find('promotionUses', promotion.id),
    promotion.maxUsesPerSeller === null
      ? undefined
      : tx.find('promotionUses', idOf(sellerId, promotion.id)),
  ]);
  return hasUsesLeft(promotion, inAll?.count, forSeller?.count);
}

export function countUse(tx: Tx, promotionId: string, sellerId: string, change: 1 | -1) {
  for (const id of [promotionId, idOf(sellerId, promotionId)]) {
    tx.merge('promotionUses', id, { count: FieldValue.increment(change) });
  }
}
