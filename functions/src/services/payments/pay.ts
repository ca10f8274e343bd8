import {
  after,
  allows,
  buyerPays,
  ledgerLines,
  MINUTE,
  paths,
  Refusal,
  type Input,
  type Payment,
  type Purchase,
  type User,
} from '@danchu/domain';
import { gatewayOf, type Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import type { Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { chooseCoupon } from '../orders/coupons';
import { catchUp } from '../orders/deadlines';
import { isWithdrawn } from '../orders/itemState';
import { asParty, takeStep } from '../orders/steps';
import { applyEvent } from '../orders/transition';
import { refuseAsUnavailable } from './gatewayErrors';
import { book } from './ledger';
import { askGatewayAbout, watchPaymentJob } from './settle';

/** The open attempt for this total, or a new one. */
async function attemptFor(tx: Tx, order: Purchase, amount: number): Promise<Payment> {
  const current = order.paymentId && (await tx.find('payments', order.paymentId));
  if (current && current.state === 'open' && current.amount === amount) return current;

  const id = tx.db.newId();
  const untouched = { payUrl: null, charged: 0, refund: null, refusedRefunds: 0 };
  const payment: Payment = {
    ...untouched,
    id,
    orderId: order.id,
    buyerId: order.buyerId,
    title: order.listing.title,
    amount,
    state: 'open',
    createdAt: tx.now,
  };
  tx.create('payments', id, payment);
  enqueue(tx, watchPaymentJob, id, { paymentId: id }, after(tx.now, MINUTE));
  return payment;
}

/** Fixes the address, coupon and total, and records the attempt before the gateway hears of it. */
const fixTerms = (
  ctx: Context,
  buyer: User,
  { orderId, address, couponId }: Input<'orders', 'pay'>,
) =>
  asParty(ctx, buyer, orderId, async (tx, order, side): Promise<Payment | 'paid' | 'withdrawn'> => {
    if (order.kind === 'prize') {
      await takeStep(tx, order, side, ['give_address'], { changes: { addressSnapshot: address } });
      return 'paid';
    }
    if (order.wasPaid) return 'paid';
    if (!allows(order, 'pay', 'system', tx.now)) throw new Refusal('hold_ended');
    if (await isWithdrawn(tx, order)) {
      await applyEvent(tx, order, 'withdraw_item', 'system');
      return 'withdrawn';
    }

    const sums = buyerPays(order, await chooseCoupon(tx, order, couponId));
    const terms = { ...sums, couponId, addressSnapshot: address };
    if (sums.total === 0) {
      await applyEvent(tx, order, 'pay', 'system', { changes: { ...terms, paymentId: null } });
      book(tx, {
        kind: 'charge',
        reference: orderId,
        orderId,
        lines: ledgerLines.acceptedCharge(sums),
      });
      return 'paid';
    }

    // With no gateway this refuses here, before a coupon is locked.
    gatewayOf(ctx);
    const payment = await attemptFor(tx, order, sums.total);
    tx.update('orders', orderId, { ...terms, paymentId: payment.id });
    return payment;
  });

/** The gateway must never send a buyer to an address of someone else's choosing. */
function safeReturnUrl(
  { webUrl, appLinkPrefixes }: Context,
  asked: string | null,
  orderId: string,
) {
  const isOurs = [`${webUrl}/`, ...appLinkPrefixes].some((prefix) => asked?.startsWith(prefix));
  return asked && isOurs ? asked : webUrl + paths.order(orderId);
}

export const checkPayment: Handler<'orders', 'checkPayment'> = async (ctx, buyer, { orderId }) => {
  const order = await catchUp(ctx, orderId);
  if (order.buyerId !== buyer.id) throw new Refusal('not_allowed');
  const wasAsked = await askGatewayAbout(ctx, order);
  return { state: (wasAsked ? await catchUp(ctx, orderId) : order).state };
};

export const pay: Handler<'orders', 'pay'> = async (ctx, buyer, input) => {
  // An earlier attempt may have been paid, with its webhook still on the way.
  await checkPayment(ctx, buyer, input);

  const payment = await fixTerms(ctx, buyer, input);
  if (payment === 'withdrawn') throw new Refusal('item_unavailable');
  if (payment === 'paid') return { payUrl: null };
  if (payment.payUrl) return { payUrl: payment.payUrl };

  const { id, orderId, amount, title } = payment;
  const locale = (await ctx.db.find('accounts', buyer.id))?.locale ?? 'ko';
  const returnUrl = safeReturnUrl(ctx, input.returnUrl, orderId);
  const { payUrl } = await gatewayOf(ctx)
    .checkout({ id, orderId, amount, title, locale, returnUrl })
    .catch(refuseAsUnavailable(ctx));
  await ctx.db.doc('payments', id).update({ payUrl });
  return { payUrl };
};
