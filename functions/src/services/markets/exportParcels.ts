import { dayOf, groupIntoParcels } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { parcelsCsv } from './parcelsCsv';

/** Ten full markets, all unshipped. */
const MAX_EXPORTED_ORDERS = 2_000;

export const exportParcels: Handler<'wardrobes', 'exportParcels'> = async (
  { db, clock },
  seller,
) => {
  const [account, orders] = await Promise.all([
    db.find('accounts', seller.id),
    db.list(
      db
        .collection('orders')
        .where('sellerId', '==', seller.id)
        .where('wasPaid', '==', true)
        .where('state', '==', 'paid')
        .orderBy('shipByAt')
        .limit(MAX_EXPORTED_ORDERS),
    ),
  ]);
  return {
    fileName: `danchu-parcels-${dayOf(clock.now())}.csv`,
    csv: parcelsCsv(groupIntoParcels(orders), account?.locale ?? 'ko'),
  };
};
