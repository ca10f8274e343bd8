import type { PostalAddress } from '../fields';
import type { Order } from '../orders';

/** What one buyer bought for one address, which can go in one box. */
export interface ParcelToSend {
  /** Stays the same as its orders come and go. */
  id: string;
  address: PostalAddress;
  shipByAt: Date;
  orders: [Order, ...Order[]];
}

/** Takes paid orders by deadline, and keeps that order. */
export function groupIntoParcels(orders: Order[]): ParcelToSend[] {
  const parcels = new Map<string, ParcelToSend>();
  for (const order of orders) {
    const { buyerId, addressSnapshot: address, shipByAt } = order;
    if (!address || !shipByAt) continue;
    const { recipient, phone, postcode, line1, line2 } = address;
    const id = JSON.stringify([buyerId, recipient, phone, postcode, line1, line2]);
    const parcel = parcels.get(id);
    if (parcel) parcel.orders.push(order);
    else parcels.set(id, { id, address, shipByAt, orders: [order] });
  }
  return [...parcels.values()];
}
