import { after, coverKeyOf, DAY, idOf, Refusal, type Item } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import type { Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { defineFanOut } from '../notifications/fanOut';

export const watchHold: Handler<'wardrobes', 'watchHold'> = async (
  { db, clock },
  { id: userId },
  { itemId },
) => {
  const watch = db.doc('holdWatches', idOf(userId, itemId));
  // The watch comes first: a hold that lapses meanwhile then shows in the answer or finds the watch.
  await watch.set({ id: watch.id, userId, itemId, expiresAt: after(clock.now(), DAY) });
  const item = await db.find('items', itemId);
  if (item?.state !== 'reserved') await watch.delete();
  if (!item?.listed) throw new Refusal('item_unavailable');
  return { state: item.state };
};

export const holdLapsedJob = defineFanOut(
  'tellHoldLapsed',
  async ({ db }, { itemId, orderId }: { itemId: string; orderId: string }) => {
    const [item, order] = await Promise.all([db.find('items', itemId), db.find('orders', orderId)]);
    // If someone else has it already, the watches stay for that hold.
    if (item?.state !== 'active') return null;
    return {
      audience: db.collection('holdWatches').where('itemId', '==', itemId),
      readerField: 'userId',
      exceptUserId: order?.buyerId,
      news: {
        type: 'item_back_on_sale',
        payload: { itemId, title: item.title, photoKey: coverKeyOf(item) },
      },
      subject: orderId,
    };
  },
);

export function onHoldLapsed(tx: Tx, item: Item, orderId: string): void {
  enqueue(tx, holdLapsedJob, orderId, { itemId: item.id, orderId });
}
