import { ESCROW_STATES } from '@danchu/domain';
import { AggregateField } from 'firebase-admin/firestore';
import type { Handler } from '../../core/dispatch';
import { requireOwnMarket } from './ownership';

/** Summed by Firestore when asked, so that no sale has to write to its market. */
export const marketSales: Handler<'wardrobes', 'marketSales'> = async (
  { db },
  seller,
  { marketId },
) => {
  requireOwnMarket(seller, await db.find('markets', marketId));
  const sales = await db
    .collection('orders')
    .where('marketId', '==', marketId)
    .where('state', 'in', [...ESCROW_STATES, 'confirmed'])
    .aggregate({ sold: AggregateField.count(), revenue: AggregateField.sum('itemPrice') })
    .get();
  return sales.data();
};
