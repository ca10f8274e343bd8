import {
  availability,
  type HideReason,
  type Item,
  type Purchase,
  type Ruling,
} from '@danchu/domain';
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

/** A counterfeit is also hidden for `moderation`, so that the app does not offer to relist it. */
export async function hideRefundedItem(tx: Tx, order: Purchase, { upheld }: Ruling) {
  const reasons: HideReason[] = upheld === 'counterfeit' ? ['refund', 'moderation'] : ['refund'];
  await changeItem(tx, order, ({ hiddenFor }) => ({
    liveOrder: null,
    hiddenFor: [...hiddenFor, ...reasons],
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
