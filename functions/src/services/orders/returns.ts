import {
  after,
  allowsReturn,
  before,
  Refusal,
  REMINDER_LEAD,
  returnStep,
  TIME_TO_GIVE_RETURN_ADDRESS,
  TIME_TO_RETURN,
  type ItemReturn,
  type Order,
  type Parcel,
  type PostalAddress,
  type Ruling,
} from '@danchu/domain';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { describeError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { asParty, takeStep } from './steps';

/** The seller has a deadline to give an address; from then, the buyer has one to send the item. */
function buildReturnFields(ruling: Ruling, address: PostalAddress | null, now: Date) {
  const stepEndsAt = after(now, address ? TIME_TO_RETURN : TIME_TO_GIVE_RETURN_ADDRESS);
  const itemReturn: ItemReturn = { ruling, address, parcel: null, stepEndsAt };
  return { itemReturn, remindAt: address && before(stepEndsAt, REMINDER_LEAD) };
}

function requireReturn({ itemReturn }: Order): ItemReturn {
  if (!itemReturn) throw new Refusal('order_moved_on');
  return itemReturn;
}

/** Makes the refund wait for the item's return. `address` is null when an operator asks. */
export async function requestReturn(
  tx: Tx,
  order: Order,
  ruling: Ruling,
  address: PostalAddress | null,
) {
  const disputeReason = ruling.upheld ?? (await tx.find('disputes', order.id))?.reason;
  if (disputeReason && !allowsReturn(disputeReason)) throw new Refusal('nothing_to_return');

  await takeStep(tx, order, ruling.by, ['ask_return'], {
    ...(ruling.reason && { note: ruling.reason }),
    changes: buildReturnFields(ruling, address, tx.now),
  });
}

export const acceptRefund: Handler<'orders', 'acceptRefund'> = (
  ctx,
  user,
  { orderId, returnAddress },
) =>
  asParty(ctx, user, orderId, (tx, order, side) =>
    returnAddress
      ? requestReturn(tx, order, { by: side, reason: '', upheld: null }, returnAddress)
      : takeStep(tx, order, side, ['refund']),
  );

export const giveReturnAddress: Handler<'orders', 'giveReturnAddress'> = (
  ctx,
  user,
  { orderId, address },
) =>
  asParty(ctx, user, orderId, (tx, order, side) => {
    const changes = buildReturnFields(requireReturn(order).ruling, address, tx.now);
    return takeStep(tx, order, side, ['give_return_address'], { changes });
  });

/** True if the carrier reports `parcel` as delivered, or if the lookup fails. */
async function mayBeDelivered({ carriers, log }: Context, parcel: Parcel): Promise<boolean> {
  try {
    return (await carriers?.lookUp(parcel)) === 'delivered';
  } catch (error) {
    log.error('Carrier lookup failed', { error: describeError(error) });
    return true;
  }
}

export const shipReturn: Handler<'orders', 'shipReturn'> = async (
  ctx,
  user,
  { orderId, ...parcel },
) => {
  const stored = await ctx.db.find('orders', orderId);
  const isParcelExpected = stored?.buyerId === user.id && returnStep(stored) === 'parcel';
  // A number that is already delivered can be any old parcel's, so it must not trigger the refund.
  // It is still accepted, because an honest buyer can enter theirs after the delivery.
  const needsManualReceipt = !isParcelExpected || (await mayBeDelivered(ctx, parcel));

  await asParty(ctx, user, orderId, (tx, order, side) => {
    if (parcel.trackingNo === order.trackingNo) {
      throw new Refusal('invalid_input', {
        field: 'trackingNo',
        problem: 'tracking_number_reused',
      });
    }
    const itemReturn = { ...requireReturn(order), parcel, stepEndsAt: null, needsManualReceipt };
    return takeStep(tx, order, side, ['ship_return'], {
      parcel,
      changes: { itemReturn, remindAt: null },
    });
  });
};
