import {
  idOf,
  type Actor,
  type News,
  type Order,
  type OrderEvent,
  type TimelineEntry,
} from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { notify } from '../notifications/notify';

interface OrderFacts {
  orderId: string;
  title: string;
  amount: number;
  event?: TimelineEntry['event'];
}

type TypesFedBy<N, Facts> = N extends News
  ? Facts extends N['payload']
    ? N['type']
    : never
  : never;
export type OrderNoticeType = TypesFedBy<News, OrderFacts>;

type Readers = Partial<Record<'buyer' | 'seller', OrderNoticeType>>;

const REFUNDED: Readers = { buyer: 'order_refunded', seller: 'sale_refunded' };
const RELEASED: Readers = { buyer: 'dispute_released', seller: 'dispute_released' };

const NEWS: Partial<Record<OrderEvent, Readers | ((order: Order, by: Actor) => Readers)>> = {
  pay: { seller: 'order_paid' },
  give_address: { seller: 'prize_address_given' },
  ask_to_cancel: { seller: 'cancel_asked' },
  ship: { buyer: 'order_shipped' },
  buyer_cancel: REFUNDED,
  seller_cancel: { buyer: 'order_refunded' },
  auto_refund: REFUNDED,
  ban_refund: REFUNDED,
  correct_tracking: { buyer: 'tracking_corrected' },
  deliver: (_order, by) => (by === 'carrier' ? { buyer: 'order_delivered' } : {}),
  confirm: ({ kind }) => (kind === 'purchase' ? { seller: 'order_confirmed' } : {}),
  auto_confirm: ({ kind }) =>
    kind === 'purchase' ? { buyer: 'order_auto_confirmed', seller: 'order_confirmed' } : {},
  dispute: { seller: 'dispute_opened' },
  release: RELEASED,
  resume: { buyer: 'order_resumed', seller: 'order_resumed' },
  refund: REFUNDED,
  ask_return: ({ itemReturn }) =>
    itemReturn?.address
      ? { buyer: 'return_ready' }
      : { buyer: 'return_asked', seller: 'return_address_needed' },
  give_return_address: { buyer: 'return_ready' },
  ship_return: { seller: 'return_shipped' },
  receive_return: REFUNDED,
  waive_return: REFUNDED,
  miss_return: RELEASED,
};

export function tellAbout(
  tx: Tx,
  order: Order,
  userId: string,
  type: OrderNoticeType,
  occasion: string | number = order.timeline.length,
) {
  const lastEntry = order.timeline.at(-1);
  const payload: OrderFacts = {
    orderId: order.id,
    title: order.listing.title,
    amount: order.total,
    ...(order.state === 'refunded' && lastEntry && { event: lastEntry.event }),
  };
  notify(tx, userId, { type, payload } as News, idOf(order.id, occasion));
}

export function tellParties(tx: Tx, order: Order, event: OrderEvent, by: Actor) {
  const news = NEWS[event];
  const readers = typeof news === 'function' ? news(order, by) : news;
  if (readers?.buyer) tellAbout(tx, order, order.buyerId, readers.buyer);
  if (readers?.seller) tellAbout(tx, order, order.sellerId, readers.seller);
}
