import { after, ledgerLines, MINUTE, type Payment, type Purchase } from '@danchu/domain';
import { gatewayOf } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';
import { notify } from '../notifications/notify';
import { book } from './ledger';

/** How long to leave a pending refund or transfer before asking again. */
export const PENDING_PAUSE = 10 * MINUTE;

async function recordRefund(tx: Tx, paymentId: string, refundId: string) {
  const { orderId, buyerId, title, charged, state, refund } = await tx.get('payments', paymentId);
  if (refund === 'sent') return;
  tx.update('payments', paymentId, { refund: 'sent' });
  if (state === 'accepted') tx.update('orders', orderId, { refund: 'sent' });
  book(tx, { kind: 'refund', reference: refundId, orderId, lines: ledgerLines.refund(charged) });
  notify(
    tx,
    buyerId,
    { type: 'refund_sent', payload: { orderId, title, amount: charged } },
    paymentId,
  );
}

export const refundJob: JobKind<{ paymentId: string }> = {
  name: 'refund',
  lane: 'money',
  async run(ctx, { paymentId }) {
    const payment = await ctx.db.find('payments', paymentId);
    if (payment?.refund !== 'pending') return;
    const { orderId, charged, refusedRefunds } = payment;
    const id = `${paymentId}R${refusedRefunds}`;

    // Gateways forget idempotency keys, so ask before sending.
    const gateway = gatewayOf(ctx);
    const outcome =
      (await gateway.findRefund(id)) ??
      (await gateway.refund({ id, paymentId, orderId, amount: charged }));

    if (outcome.state === 'pending') return { againAt: after(ctx.clock.now(), PENDING_PAUSE) };
    if (outcome.state === 'failed') {
      await ctx.db.doc('payments', paymentId).update({ refusedRefunds: refusedRefunds + 1 });
      throw new Error(`The gateway refused the refund: ${outcome.message}`);
    }
    return transact(ctx, (tx) => recordRefund(tx, paymentId, id));
  },
};

function sendBack(tx: Tx, paymentId: string, fields: Partial<Payment> = {}) {
  tx.update('payments', paymentId, { ...fields, refund: 'pending' });
  enqueue(tx, refundJob, paymentId, { paymentId });
}

/** Takes a paid order's money out of escrow and sends it back to the buyer. */
export function startRefund(tx: Tx, order: Purchase) {
  book(tx, {
    kind: 'reversal',
    reference: order.id,
    orderId: order.id,
    lines: ledgerLines.reversal(order),
  });
  if (order.paymentId) sendBack(tx, order.paymentId);
}

/** Sends back a charge that came late, second, or for the wrong amount. */
export function returnSurplus(tx: Tx, { id, orderId, buyerId, title }: Payment, amount: number) {
  book(tx, { kind: 'charge', reference: id, orderId, lines: ledgerLines.surplusCharge(amount) });
  sendBack(tx, id, { state: 'surplus', charged: amount });
  notify(tx, buyerId, { type: 'surplus_charge', payload: { orderId, title, amount } }, id);
}
