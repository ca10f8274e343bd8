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
import { askGatewayAbout, queryOpenPayments, watchPaymentJob } from './settle';

async function findOrCreatePayment(tx: Tx, order: Purchase, amount: number): Promise<Payment> {
  const openPayments = order.paymentId ? await tx.list(queryOpenPayments(tx.db, order.id)) : [];
  const existing = openPayments.find((payment) => payment.amount === amount);
  if (existing) return existing;

  const id = tx.db.newId();
  const payment: Payment = {
    id,
    orderId: order.id,
    buyerId: order.buyerId,
    title: order.listing.title,
    amount,
    state: 'open',
    payUrl: null,
    charged: 0,
    refund: null,
    refusedRefunds: 0,
    createdAt: tx.now,
  };
  tx.create('payments', id, payment);
  enqueue(tx, watchPaymentJob, id, { paymentId: id }, after(tx.now, MINUTE));
  return payment;
}

/** Releases `couponId` if it is locked by another order whose hold has expired. */
async function releaseExpiredCouponLock(
  ctx: Context,
  { orderId, couponId }: Input<'orders', 'pay'>,
) {
  const lockedOrderId = couponId && (await ctx.db.find('coupons', couponId))?.lockedOrderId;
  if (lockedOrderId && lockedOrderId !== orderId) await catchUp(ctx, lockedOrderId);
}

/** Stores the address, coupon and total, and records the attempt before the gateway is called. */
const preparePayment = (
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
    const payment = await findOrCreatePayment(tx, order, sums.total);
    tx.update('orders', orderId, { ...terms, paymentId: payment.id });
    return payment;
  });

/** The gateway must never send a buyer to an address of someone else's choosing. */
function resolveReturnUrl(
  { webUrl, appLinkPrefixes }: Context,
  requestedUrl: string | null,
  orderId: string,
) {
  const isAppLink = [`${webUrl}/`, ...appLinkPrefixes].some((prefix) =>
    requestedUrl?.startsWith(prefix),
  );
  return requestedUrl && isAppLink ? requestedUrl : webUrl + paths.order(orderId);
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
  await releaseExpiredCouponLock(ctx, input);

  const payment = await preparePayment(ctx, buyer, input);
  if (payment === 'withdrawn') throw new Refusal('item_unavailable');
  if (payment === 'paid') return { payUrl: null };
  if (payment.payUrl) return { payUrl: payment.payUrl };

  const { id, orderId, amount, title } = payment;
  const locale = (await ctx.db.find('accounts', buyer.id))?.locale ?? 'ko';
  const returnUrl = resolveReturnUrl(ctx, input.returnUrl, orderId);
  const { payUrl } = await gatewayOf(ctx)
    .checkout({ id, orderId, amount, title, locale, returnUrl })
    .catch(refuseAsUnavailable(ctx));
  await ctx.db.doc('payments', id).update({ payUrl });
  return { payUrl };
};
