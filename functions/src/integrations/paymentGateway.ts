import type { BankCode, Day, Locale, MovementKind } from '@danchu/domain';

/** Money in or out. `id` is ours, of at most 40 letters and digits, and serves as the idempotency key. */
export interface Instruction {
  id: string;
  orderId: string;
  amount: number;
}

export interface CheckoutRequest extends Instruction {
  title: string;
  locale: Locale;
  returnUrl: string;
}

export type PaymentStatus =
  | { state: 'open' }
  | { state: 'declined'; message: string }
  /** An `authorized` payment moves no money until `confirm`. */
  | { state: 'authorized' | 'paid'; orderId: string; amount: number };

/** How a refund or transfer stands. `failed` is final for that id. */
export type Outcome = { state: 'succeeded' | 'pending' } | { state: 'failed'; message: string };

export interface Movement extends Instruction {
  kind: MovementKind;
}

export interface Webhook {
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

export interface AccountClaim {
  bankCode: BankCode;
  accountNumber: string;
  holderName: string;
}

export interface VerifiedAccount {
  /** What a transfer is addressed to. */
  token: string;
  /** Letters and digits, the same whenever this account is checked. It must not reveal the number. */
  fingerprint: string;
}

/**
 * A rejected promise means "unknown": the call may or may not have taken effect.
 * A call that has no answer after 20 seconds must reject.
 * Each `find` answers null only if the gateway never saw that id.
 */
export interface PaymentGateway {
  checkout(request: CheckoutRequest): Promise<{ payUrl: string }>;
  confirm(payment: Instruction): Promise<PaymentStatus>;
  findPayment(id: string): Promise<PaymentStatus | null>;
  refund(refund: Instruction & { paymentId: string }): Promise<Outcome>;
  findRefund(id: string): Promise<Outcome | null>;
  transfer(transfer: Instruction & { accountToken: string }): Promise<Outcome>;
  findTransfer(id: string): Promise<Outcome | null>;
  /** All money that moved on a Seoul day. */
  listMovements(day: Day): Promise<Movement[]>;
  /** The payment that a webhook is about, or null if it is forged or about something else. */
  readWebhook(webhook: Webhook): { paymentId: string } | null;
  /** Null if the account does not exist under that name. */
  checkAccountHolder(claim: AccountClaim): Promise<VerifiedAccount | null>;
}
