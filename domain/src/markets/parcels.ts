import type { PostalAddress } from '../fields';
import type { Order } from '../orders';

/** What one buyer bought for one address, which can go in one box. */
export interface ParcelToSend {
  /** Stays the same as its orders come and go. */
  id: string;
  buyerId: string;
  address: PostalAddress;
  shipByAt: Date;
  orders: Order[];
}

/** Takes paid orders by deadline, and keeps that order. */
export function groupIntoParcels(orders: Order[]): ParcelToSend[] {
  const parcels = new Map<string, ParcelToSend>();
  for (const order of orders) {
    const { buyerId, addressSnapshot: address, shipByAt } = order;
    if (!address || !shipByAt) continue;
    const { recipient, phone, postcode, line1, line2 } = address;
    const id = JSON.stringify([buyerId, recipient, phone, postcode, line1, line2]);
    const parcel = parcels.get(id) ?? { id, buyerId, address, shipByAt, orders: [] };
    parcel.orders.push(order);
    parcels.set(id, parcel);
  }
  return [...parcels.values()];
}
