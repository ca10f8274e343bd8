import { idOf, withSchedule, type Draw, type PrizeOrder } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { UNTOUCHED } from './newOrder';

/** Makes a winner's order, which waits for their address, and returns its id. */
export function createPrizeOrder(tx: Tx, draw: Draw, winnerId: string, operatorId: string): string {
  const order: PrizeOrder = {
    ...UNTOUCHED,
    id: idOf(winnerId, draw.id),
    kind: 'prize',
    itemId: null,
    drawId: draw.id,
    buyerId: winnerId,
    sellerId: operatorId,
    marketId: null,
    listing: {
      title: draw.title,
      description: draw.prizeDescription,
      photoKeys: draw.photoKeys,
      thumbnailKey: draw.thumbnailKey,
    },
    itemPrice: 0,
    shippingFee: 0,
    total: 0,
    state: 'paid',
    wasPaid: false,
    timeline: [{ event: 'win', by: 'system', happenedAt: tx.now }],
    createdAt: tx.now,
    paidAt: tx.now,
  };
  tx.create('orders', order.id, withSchedule(order, tx.now));
  return order.id;
}
