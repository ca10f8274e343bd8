import {
  after,
  DAY,
  ledgerLines,
  MINUTE,
  type Order,
  type Payment,
  type Purchase,
} from '@danchu/domain';
import { gatewayOf, type Context } from '../../core/context';
import type { Database } from '../../core/database';
import { transact, type Tx } from '../../core/transaction';
import type { PaymentStatus, Webhook } from '../../integrations/paymentGateway';
import type { JobKind } from '../../workers/jobs';
import { isWithdrawn } from '../orders/itemState';
import { applyEvent } from '../orders/transition';
import { book } from './ledger';
import { returnSurplus } from './refund';

type Charge = Extract<PaymentStatus, { amount: number }>;

const WATCH_TIME = 7 * DAY;
const PAYMENT_ID_PATTERN = /^[A-Za-z0-9]{1,40}$/;

export const queryOpenPayments = (db: Database, orderId: string) =>
  db.collection('payments').where('orderId', '==', orderId).where('state', '==', 'open');

const isCharged = ({ state }: Payment) => state === 'accepted' || state === 'surplus';

const expectsCharge = (order: Order | undefined, charge: Charge): order is Purchase =>
  order?.state === 'pending_payment' &&
  charge.orderId === order.id &&
  charge.amount === order.total;

/** The payment's status at the gateway. An authorized one is confirmed only if its order expects it. */
async function fetchStatus(
  ctx: Context,
  { id, orderId, amount }: Payment,
): Promise<PaymentStatus | null> {
  const gateway = gatewayOf(ctx);
  const status = await gateway.findPayment(id);
  if (status?.state !== 'authorized') return status;
  return expectsCharge(await ctx.db.find('orders', orderId), status)
    ? gateway.confirm({ id, orderId, amount })
    : status;
}

async function recordCharge(tx: Tx, payment: Payment, order: Order, charge: Charge) {
  if (!expectsCharge(order, charge)) return returnSurplus(tx, payment, charge.amount);
  if (await isWithdrawn(tx, order)) {
    await applyEvent(tx, order, 'withdraw_item', 'system');
    return returnSurplus(tx, payment, charge.amount);
  }
  await applyEvent(tx, order, 'pay', 'gateway', { changes: { paymentId: payment.id } });
  tx.update('payments', payment.id, { state: 'accepted', charged: charge.amount });
  book(tx, {
    kind: 'charge',
    reference: payment.id,
    orderId: order.id,
    lines: ledgerLines.acceptedCharge(order),
  });
}

async function recordDecline(tx: Tx, payment: Payment, order: Order, message: string) {
  tx.update('payments', payment.id, { state: 'declined' });
  const isCurrentAttempt = order.state === 'pending_payment' && order.paymentId === payment.id;
  if (isCurrentAttempt) await applyEvent(tx, order, 'decline', 'gateway', { note: message });
}

/** Applies `status` idempotently. Returns false while the payment is undecided. */
async function recordStatus(
  ctx: Context,
  { id, orderId }: Payment,
  status: PaymentStatus | null,
): Promise<boolean> {
  if (status?.state !== 'paid' && status?.state !== 'declined') return false;
  await transact(ctx, async (tx) => {
    const order = await tx.get('orders', orderId);
    const payment = await tx.get('payments', id);
    if (isCharged(payment)) return;
    await (status.state === 'declined'
      ? recordDecline(tx, payment, order, status.message)
      : recordCharge(tx, payment, order, status));
  });
  return true;
}

/** Asks the gateway about one of our payments and acts on the answer. Gives the payment back while it is undecided. */
export async function settlePayment(ctx: Context, paymentId: string): Promise<Payment | null> {
  const payment = PAYMENT_ID_PATTERN.test(paymentId) && (await ctx.db.find('payments', paymentId));
  if (!payment || isCharged(payment)) return null;
  return (await recordStatus(ctx, payment, await fetchStatus(ctx, payment))) ? null : payment;
}

/** Settles an unpaid order's attempts, and says whether it had any. With no answer it goes on: the watch keeps asking. */
export async function askGatewayAbout(ctx: Context, order: Order): Promise<boolean> {
  if (order.state !== 'pending_payment' || !order.paymentId) return false;
  for (const payment of await ctx.db.list(queryOpenPayments(ctx.db, order.id))) {
    await recordStatus(ctx, payment, await fetchStatus(ctx, payment).catch(() => null));
  }
  return true;
}

/** A webhook says only which payment to ask about; nothing else in it is believed. */
export async function receiveWebhook(ctx: Context, webhook: Webhook): Promise<boolean> {
  const subject = ctx.gateway?.readWebhook(webhook);
  if (subject) await settlePayment(ctx, subject.paymentId);
  return Boolean(subject);
}

/** Finds the payments whose webhook was lost, asking less and less often. */
export const watchPaymentJob: JobKind<{ paymentId: string }> = {
  name: 'watch_payment',
  lane: 'money',
  async run(ctx, { paymentId }) {
    const undecided = await settlePayment(ctx, paymentId);
    const now = ctx.clock.now();
    const age = undecided ? now.getTime() - undecided.createdAt.getTime() : Infinity;
    return age < WATCH_TIME ? { againAt: after(now, Math.max(age / 2, MINUTE)) } : undefined;
  },
};
