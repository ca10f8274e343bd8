import { allows, Refusal } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { askGatewayAbout } from '../payments/settle';
import { asParty, takeStep } from './steps';

export const cancel: Handler<'orders', 'cancel'> = async (ctx, user, { orderId }) => {
  const stored = await ctx.db.find('orders', orderId);
  if (stored?.buyerId === user.id) await askGatewayAbout(ctx, stored);

  await asParty(ctx, user, orderId, async (tx, order, side) => {
    if (order.state === 'cancelled') return;
    if (
      side === 'buyer' &&
      order.state === 'paid' &&
      !allows(order, 'buyer_cancel', side, tx.now)
    ) {
      throw new Refusal('too_early_to_cancel');
    }
    await takeStep(tx, order, side, ['let_go', 'buyer_cancel', 'seller_cancel', 'auto_refund']);
  });
};

export const askToCancel: Handler<'orders', 'askToCancel'> = (ctx, user, { orderId }) =>
  asParty(ctx, user, orderId, (tx, order, side) =>
    takeStep(tx, order, side, ['ask_to_cancel'], { changes: { cancelAskedAt: tx.now } }),
  );
