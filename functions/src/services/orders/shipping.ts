import { allows, Refusal, type Order, type Parcel } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';
import { asParty, takeStep } from './steps';
import { applyEvent } from './transition';

export const givePrizeAddress: Handler<'orders', 'givePrizeAddress'> = (
  ctx,
  user,
  { orderId, address },
) =>
  asParty(ctx, user, orderId, (tx, order, side) =>
    takeStep(tx, order, side, ['give_address'], { changes: { addressSnapshot: address } }),
  );

export const ship: Handler<'orders', 'ship'> = (ctx, user, { orderId, ...parcel }) =>
  asParty(ctx, user, orderId, async (tx, order, side) => {
    if (side !== 'seller') throw new Refusal('not_allowed');
    if (order.carrier === parcel.carrier && order.trackingNo === parcel.trackingNo) return;
    await applyEvent(tx, order, order.shippedAt ? 'correct_tracking' : 'ship', side, {
      parcel,
      changes: parcel,
    });
  });

/** The parcel that an order waits for, and the event that its delivery brings. */
function findAwaitedParcel(
  order: Order,
): { parcel: Parcel; event: 'deliver' | 'receive_return' } | null {
  const { itemReturn, carrier, trackingNo, state } = order;
  if (state === 'disputed' && itemReturn?.parcel && !itemReturn.needsManualReceipt) {
    return { parcel: itemReturn.parcel, event: 'receive_return' };
  }
  return state === 'shipped' && carrier && trackingNo
    ? { parcel: { carrier, trackingNo }, event: 'deliver' }
    : null;
}

export const parcelSweep: Sweep = {
  due: ({ db, carriers }) =>
    carriers
      ? db.collection('orders').where('state', 'in', ['shipped', 'disputed']).select()
      : null,
  job: {
    name: 'track_parcel',
    lane: 'bulk',
    async run(ctx, { id }) {
      const stored = await ctx.db.find('orders', id);
      const awaited = stored && findAwaitedParcel(stored);
      if (!awaited || (await ctx.carriers?.lookUp(awaited.parcel)) !== 'delivered') return;

      await transact(ctx, async (tx) => {
        const order = await tx.get('orders', id);
        const isUnchanged = order.timeline.length === stored.timeline.length;
        if (isUnchanged && allows(order, awaited.event, 'carrier', tx.now))
          await applyEvent(tx, order, awaited.event, 'carrier');
      });
    },
  },
};
