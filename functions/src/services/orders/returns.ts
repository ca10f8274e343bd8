import {
  after,
  before,
  Refusal,
  REMINDER_LEAD,
  TIME_TO_GIVE_RETURN_ADDRESS,
  TIME_TO_RETURN,
  type ItemReturn,
  type Order,
  type PostalAddress,
  type Ruling,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { asParty, takeStep } from './steps';

/** The seller has a deadline to give an address; from then, the buyer has one to send the item. */
export function startReturn(ruling: Ruling, address: PostalAddress | null, now: Date) {
  const stepEndsAt = after(now, address ? TIME_TO_RETURN : TIME_TO_GIVE_RETURN_ADDRESS);
  const itemReturn: ItemReturn = { ruling, address, parcel: null, stepEndsAt };
  return { itemReturn, remindAt: address && before(stepEndsAt, REMINDER_LEAD) };
}

function returnOf({ itemReturn }: Order): ItemReturn {
  if (!itemReturn) throw new Refusal('order_moved_on');
  return itemReturn;
}

export const acceptRefund: Handler<'orders', 'acceptRefund'> = (
  ctx,
  user,
  { orderId, returnAddress },
) =>
  asParty(ctx, user, orderId, (tx, order, side) => {
    if (!returnAddress) return takeStep(tx, order, side, ['refund']);
    const changes = startReturn({ by: side, reason: '', upheld: null }, returnAddress, tx.now);
    return takeStep(tx, order, side, ['ask_return'], { changes });
  });

export const giveReturnAddress: Handler<'orders', 'giveReturnAddress'> = (
  ctx,
  user,
  { orderId, address },
) =>
  asParty(ctx, user, orderId, (tx, order, side) => {
    const changes = startReturn(returnOf(order).ruling, address, tx.now);
    return takeStep(tx, order, side, ['give_return_address'], { changes });
  });

export const shipReturn: Handler<'orders', 'shipReturn'> = (ctx, user, { orderId, ...parcel }) =>
  asParty(ctx, user, orderId, (tx, order, side) => {
    // The first parcel shows as delivered already, and would set off the refund with nothing sent back.
    if (parcel.trackingNo === order.trackingNo) {
      throw new Refusal('invalid_input', {
        field: 'trackingNo',
        problem: 'tracking_number_reused',
      });
    }
    const itemReturn = { ...returnOf(order), parcel, stepEndsAt: null };
    return takeStep(tx, order, side, ['ship_return'], {
      parcel,
      changes: { itemReturn, remindAt: null },
    });
  });
