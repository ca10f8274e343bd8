import type { PostalAddress } from '../fields';
import type { Listing } from '../items';
import type { CarrierId, Parcel } from './carriers';
import type { Actor, OrderEvent } from './transitions';

export const ORDER_STATES = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'confirmed',
  'disputed',
  'refunded',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** The states in which Danchu holds the buyer's money. */
export const ESCROW_STATES: readonly OrderState[] = ['paid', 'shipped', 'delivered', 'disputed'];
export const OPEN_ORDER_STATES: readonly OrderState[] = ['pending_payment', ...ESCROW_STATES];

export interface TimelineEntry {
  event: OrderEvent | 'reserve' | 'win';
  by: Actor;
  happenedAt: Date;
  /** The gateway's message or the operator's reason. */
  note?: string;
  parcel?: Parcel;
}

export const DISPUTE_REASONS = [
  'not_received',
  'not_as_described',
  'counterfeit',
  'other',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

/** A missed return pays the seller, so none may be required of a buyer who received nothing. */
export const allowsReturn = (reason: DisputeReason): boolean => reason !== 'not_received';

/** Why a dispute ends in a refund or release, and who said so. */
export interface Ruling {
  by: Actor;
  reason: string;
  /** The operator's finding, which may differ from the buyer's claim. Null if no operator upheld one. */
  upheld: DisputeReason | null;
}

/** The item on its way back before a refund: first an address, then a parcel, then its arrival. */
export interface ItemReturn {
  ruling: Ruling;
  address: PostalAddress | null;
  parcel: Parcel | null;
  /** The deadline for the address, and then for the parcel. Null once it is sent. */
  stepEndsAt: Date | null;
  /** If true, the carrier's status for `parcel` is ignored, and the seller or an operator refunds. */
  needsManualReceipt?: boolean;
}

interface OrderBase {
  id: string;
  buyerId: string;
  sellerId: string;
  marketId: string | null;
  itemPrice: number;
  shippingFee: number;
  discount: number;
  total: number;
  couponId: string | null;
  addressSnapshot: PostalAddress | null;
  /** The latest attempt to pay, and once paid the accepted one. */
  paymentId: string | null;
  state: OrderState;
  /** A seller can read only the orders marked so. False for a prize, which takes the operator's role. */
  wasPaid: boolean;
  /** Whether a refunded order's money has left yet. */
  refund: 'pending' | 'sent' | null;
  carrier: CarrierId | null;
  trackingNo: string | null;
  itemReturn: ItemReturn | null;
  timeline: TimelineEntry[];
  createdAt: Date;
  holdEndsAt: Date | null;
  paidAt: Date | null;
  shipByAt: Date | null;
  autoRefundAt: Date | null;
  cancelAskedAt: Date | null;
  shippedAt: Date | null;
  autoConfirmAt: Date | null;
  confirmedAt: Date | null;
  /** When to remind whoever the order waits on. Null once sent. */
  remindAt: Date | null;
  /** The nearest deadline or reminder, for the sweep. */
  dueAt: Date | null;
  /** The member whose move it is. */
  waitsOn: string | null;
}

export interface Purchase extends OrderBase {
  kind: 'purchase';
  itemId: string;
  /** As bought. */
  listing: Listing;
}

/** A draw's prize: total 0, shipped by the operator, with no payout, dispute or expiry. */
export interface PrizeOrder extends OrderBase {
  kind: 'prize';
  itemId: null;
  drawId: string;
  listing: Pick<Listing, 'title' | 'description' | 'photoKeys' | 'thumbnailKey'>;
}

export type Order = Purchase | PrizeOrder;

export const MAX_STATEMENTS_PER_SIDE = 15;

export interface Statement {
  id: string;
  by: 'buyer' | 'seller';
  note: string;
  photoKeys: string[];
  createdAt: Date;
}

/** Under its order's id. Only the two sides and the operator can read it. */
export interface Dispute {
  id: string;
  orderId: string;
  buyerId: string;
  sellerId: string;
  /** The order's, so that a queue row renders before its order loads. */
  title: string;
  total: number;
  reason: DisputeReason;
  note: string;
  photoKeys: string[];
  /** What either side added, oldest first. */
  statements: Statement[];
  state: 'open' | 'refunded' | 'released';
  ruling: Ruling | null;
  createdAt: Date;
  closedAt: Date | null;
}

/** A buyer's holds, under their uid, kept apart so that Buy locks nothing else of theirs. */
export interface Holds {
  open: { orderId: string; itemId: string; endsAt: Date }[];
  /** Holds that ended without Pay being tapped. */
  abandoned: { endedAt: Date }[];
}

export interface OrderCollections {
  orders: Order;
  disputes: Dispute;
  holds: Holds;
}
