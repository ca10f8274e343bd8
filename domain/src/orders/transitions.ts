import type { User } from '../accounts';
import type { Order, OrderState } from './documents';

/** `system` is a deadline, or a rule that needs no one's decision. */
export type Actor = 'buyer' | 'seller' | 'operator' | 'gateway' | 'carrier' | 'system';

export type OrderEvent =
  | 'pay'
  | 'decline'
  | 'let_go'
  | 'expire'
  | 'withdraw_item'
  | 'give_address'
  | 'ask_to_cancel'
  | 'ship'
  | 'buyer_cancel'
  | 'seller_cancel'
  | 'auto_refund'
  | 'ban_refund'
  | 'correct_tracking'
  | 'deliver'
  | 'confirm'
  | 'auto_confirm'
  | 'dispute'
  | 'release'
  | 'resume'
  | 'refund'
  | 'ask_return'
  | 'give_return_address'
  | 'ship_return'
  | 'receive_return'
  | 'waive_return'
  | 'miss_return';

export interface Transition {
  from: OrderState[];
  /** Left out where the event is recorded and the state stays. */
  to?: OrderState;
  by: Actor[];
  when?: (order: Order, now: Date) => boolean;
  /** The deadline at which the event happens by itself. */
  timer?: (order: Order) => Date | null;
}

const MAX_TRACKING_CORRECTIONS = 5;

const isPurchase = (order: Order) => order.kind === 'purchase';
const wasShipped = (order: Order) => order.shippedAt !== null;
const isOverdue = (order: Order, now: Date) => order.shipByAt !== null && now >= order.shipByAt;
const corrections = (order: Order) =>
  order.timeline.filter(({ event }) => event === 'correct_tracking').length;

/** What a return waits for, or null if the item was not asked back. */
export function returnStep({ itemReturn }: Order): 'address' | 'parcel' | 'arrival' | null {
  if (!itemReturn) return null;
  if (!itemReturn.address) return 'address';
  return itemReturn.parcel ? 'arrival' : 'parcel';
}

const returnAwaits = (step: ReturnType<typeof returnStep>) => (order: Order) =>
  returnStep(order) === step;
const returnDeadline = (order: Order) => order.itemReturn?.stepEndsAt ?? null;

const UNPAID: OrderState[] = ['pending_payment'];
const UNSHIPPED: OrderState[] = ['paid'];
const SENT: OrderState[] = ['shipped', 'delivered'];
const DISPUTED: OrderState[] = ['disputed'];

/** All that can happen to an order. The server applies this table, and the app takes its buttons from it. */
export const TRANSITIONS: Record<OrderEvent, Transition> = {
  pay: { from: UNPAID, to: 'paid', by: ['gateway', 'system'] },
  decline: { from: UNPAID, to: 'cancelled', by: ['gateway'] },
  let_go: { from: UNPAID, to: 'cancelled', by: ['buyer'] },
  expire: { from: UNPAID, to: 'cancelled', by: ['system'], timer: (order) => order.holdEndsAt },
  withdraw_item: { from: UNPAID, to: 'cancelled', by: ['system'] },

  give_address: {
    from: UNSHIPPED,
    by: ['buyer'],
    when: (order) => !isPurchase(order) && !order.addressSnapshot,
  },
  ask_to_cancel: {
    from: UNSHIPPED,
    by: ['buyer'],
    when: (order, now) => isPurchase(order) && !order.cancelAskedAt && !isOverdue(order, now),
  },
  ship: {
    from: UNSHIPPED,
    to: 'shipped',
    by: ['seller'],
    when: (order) => order.addressSnapshot !== null,
  },
  buyer_cancel: { from: UNSHIPPED, to: 'refunded', by: ['buyer'], when: isOverdue },
  seller_cancel: { from: UNSHIPPED, to: 'refunded', by: ['seller'], when: isPurchase },
  auto_refund: {
    from: UNSHIPPED,
    to: 'refunded',
    by: ['system'],
    timer: (order) => order.autoRefundAt,
  },
  ban_refund: { from: UNSHIPPED, to: 'refunded', by: ['operator'], when: isPurchase },

  correct_tracking: {
    from: ['shipped'],
    by: ['seller'],
    when: (order) => corrections(order) < MAX_TRACKING_CORRECTIONS,
  },
  deliver: { from: ['shipped'], to: 'delivered', by: ['buyer', 'carrier'] },
  confirm: { from: SENT, to: 'confirmed', by: ['buyer'] },
  auto_confirm: {
    from: SENT,
    to: 'confirmed',
    by: ['system'],
    timer: (order) => order.autoConfirmAt,
  },

  dispute: { from: [...UNSHIPPED, ...SENT], to: 'disputed', by: ['buyer'], when: isPurchase },
  release: { from: DISPUTED, to: 'confirmed', by: ['operator', 'buyer'], when: wasShipped },
  resume: {
    from: DISPUTED,
    to: 'paid',
    by: ['operator', 'buyer'],
    when: (order) => !wasShipped(order),
  },
  refund: { from: DISPUTED, to: 'refunded', by: ['operator', 'seller'] },

  ask_return: {
    from: DISPUTED,
    by: ['operator', 'seller'],
    when: (order) => wasShipped(order) && !order.itemReturn,
  },
  give_return_address: { from: DISPUTED, by: ['seller'], when: returnAwaits('address') },
  ship_return: { from: DISPUTED, by: ['buyer'], when: returnAwaits('parcel') },
  receive_return: {
    from: DISPUTED,
    to: 'refunded',
    by: ['seller', 'carrier'],
    when: returnAwaits('arrival'),
  },
  waive_return: {
    from: DISPUTED,
    to: 'refunded',
    by: ['system'],
    when: returnAwaits('address'),
    timer: returnDeadline,
  },
  miss_return: {
    from: DISPUTED,
    to: 'confirmed',
    by: ['system'],
    when: returnAwaits('parcel'),
    timer: returnDeadline,
  },
};

const ORDER_EVENTS = Object.keys(TRANSITIONS) as OrderEvent[];

function applies(event: OrderEvent, order: Order, now: Date): boolean {
  const { from, when } = TRANSITIONS[event];
  return from.includes(order.state) && (when?.(order, now) ?? true);
}

export const hasHappened = (order: Order, event: OrderEvent): boolean =>
  order.timeline.some((entry) => entry.event === event);

/** What will happen by itself if no one acts, and when. */
export function pendingTimer(order: Order, now: Date): { event: OrderEvent; dueAt: Date } | null {
  for (const event of ORDER_EVENTS) {
    const dueAt = applies(event, order, now) && TRANSITIONS[event].timer?.(order);
    if (dueAt) return { event, dueAt };
  }
  return null;
}

/** The event whose deadline has passed, whether or not the sweep has come by. */
export function overdueEvent(order: Order, now: Date): OrderEvent | null {
  const timer = pendingTimer(order, now);
  return timer && timer.dueAt <= now ? timer.event : null;
}

export function allows(order: Order, event: OrderEvent, by: Actor, now: Date): boolean {
  const transition = TRANSITIONS[event];
  if (!transition.by.includes(by) || !applies(event, order, now)) return false;
  const overdue = overdueEvent(order, now);
  if (transition.timer) return overdue === event;
  // A passed deadline decides, but for the gateway's word: it is heard before a hold expires.
  return overdue === null || by === 'gateway' || event === 'withdraw_item';
}

export const allowedEvents = (order: Order, by: Actor, now: Date): OrderEvent[] =>
  ORDER_EVENTS.filter((event) => allows(order, event, by, now));

/** A member's side of an order. Any operator ships a prize. */
export function sideOf(order: Order, user: Pick<User, 'id' | 'role'>): 'buyer' | 'seller' | null {
  if (user.id === order.buyerId) return 'buyer';
  const isSeller =
    order.kind === 'prize' ? user.role === 'admin' : user.id === order.sellerId && order.wasPaid;
  return isSeller ? 'seller' : null;
}
