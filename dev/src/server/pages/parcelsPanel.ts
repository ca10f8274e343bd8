import { CARRIERS, type Order, type Parcel } from '@danchu/domain';
import type { Database } from '@danchu/functions/core/database';
import { panel, postButton, row, rowsOr } from './parts';

function travellingParcel({ state, carrier, trackingNo, itemReturn }: Order): Parcel | null {
  if (state === 'disputed') return itemReturn?.parcel ?? null;
  return carrier && trackingNo ? { carrier, trackingNo } : null;
}

export async function parcelsPanel(db: Database) {
  const orders = await db.list(
    db.collection('orders').where('state', 'in', ['shipped', 'disputed']).limit(100),
  );
  const rows = orders.flatMap((order) => {
    const parcel = travellingParcel(order);
    if (!parcel) return [];
    return row(
      order.itemReturn ? `Return: ${order.listing.title}` : order.listing.title,
      `${CARRIERS[parcel.carrier].name.en} ${parcel.trackingNo}`,
      postButton('Deliver', '/parcels/deliver', parcel),
    );
  });
  return panel('parcels', 'Parcels', rowsOr('No parcel is on its way.', rows));
}
