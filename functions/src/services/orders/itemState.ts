import { availability, type Item, type Purchase } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { updateItem } from '../items/store';
import { onHoldLapsed } from '../markets/watchers';

type Change = Parameters<typeof availability>[1];

async function changeItem(tx: Tx, order: Purchase, change: (item: Item) => Change): Promise<Item> {
  const item = await tx.get('items', order.itemId);
  const fields = { ...availability(item, change(item)), updatedAt: tx.now };
  updateItem(tx, item, fields);
  return { ...item, ...fields };
}

export async function markItemSold(tx: Tx, order: Purchase) {
  await changeItem(tx, order, () => ({ liveOrder: { id: order.id, holdEndsAt: null } }));
}

export async function freeItem(tx: Tx, order: Purchase) {
  const item = await changeItem(tx, order, () => ({ liveOrder: null }));
  if (item.listed) onHoldLapsed(tx, item, order.id);
}

export async function hideRefundedItem(tx: Tx, order: Purchase) {
  await changeItem(tx, order, ({ hiddenFor }) => ({
    liveOrder: null,
    hiddenFor: [...hiddenFor, 'refund'],
  }));
}

/** Whether the item was taken off sale while it was held. A suspension counts before its items are hidden. */
export async function isWithdrawn(tx: Pick<Tx, 'find'>, order: Purchase): Promise<boolean> {
  const [item, suspension] = await Promise.all([
    tx.find('items', order.itemId),
    tx.find('suspensions', order.sellerId),
  ]);
  return !item?.listed || suspension !== undefined;
}
