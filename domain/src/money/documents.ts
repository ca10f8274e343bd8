import type { Day } from '../time';
import type { BankCode } from './banks';
import type { LedgerEntry, MovementKind } from './ledger';

/** One attempt to pay for an order. Its id is our id at the gateway. */
export interface Payment {
  id: string;
  orderId: string;
  buyerId: string;
  title: string;
  amount: number;
  /** A `surplus` charge came late, second or for the wrong amount, and goes back by itself. */
  state: 'open' | 'accepted' | 'declined' | 'surplus';
  payUrl: string | null;
  /** What the gateway took. */
  charged: number;
  refund: 'pending' | 'sent' | null;
  /** Refunds that the gateway refused; each new one goes under a new id. */
  refusedRefunds: number;
  createdAt: Date;
}

export type PayoutState = 'scheduled' | 'sent' | 'failed' | 'held' | 'void';

/** An order's one payout, under the order's id. */
export interface Payout {
  id: string;
  orderId: string;
  sellerId: string;
  title: string;
  itemPrice: number;
  shippingFee: number;
  fee: number;
  /** Price and shipping, less the fee. The bonus comes on top. */
  amount: number;
  bonus: number;
  state: PayoutState;
  heldFor: 'dispute' | 'suspension' | null;
  /** Null until the order is confirmed. */
  scheduledFor: Day | null;
  /** Due, but the seller has no verified bank account. */
  awaitsAccount: boolean;
  /** Set from the moment that a transfer is on its way; cleared if it fails. */
  transferId: string | null;
  /** The gateway's reason for the last failed transfer. */
  failure: string | null;
  sentAt: Date | null;
  createdAt: Date;
}

/** A member's one bank account, under their uid. The full number is never kept. */
export interface BankAccount {
  id: string;
  userId: string;
  bankCode: BankCode;
  accountNumberMasked: string;
  holderName: string;
  verified: boolean;
}

/** The gateway's names for a member's bank account. No client can read them. */
export interface BankToken {
  userId: string;
  token: string;
  fingerprint: string;
}

/** A movement on which the ledger and the gateway disagree; null where one side lacks it. */
export interface Difference {
  kind: MovementKind;
  reference: string;
  orderId: string;
  inLedger: number | null;
  atGateway: number | null;
}

export interface Reconciliation {
  id: Day;
  day: Day;
  movementCount: number;
  differences: Difference[];
  differenceCount: number;
  checkedAt: Date;
}

export interface MoneyCollections {
  payments: Payment;
  payouts: Payout;
  bankAccounts: BankAccount;
  bankTokens: BankToken;
  /** Under an account's fingerprint: the one member whom it belongs to. */
  bankClaims: { userId: string };
  ledger: LedgerEntry;
  reconciliations: Reconciliation;
  /** For each daily job, the first day that has not been enqueued. */
  scheduleCursors: { nextDay: Day };
}
