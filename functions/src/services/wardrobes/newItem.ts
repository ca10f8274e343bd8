import { after, coverKeyOf, MINUTE, type Item, type User } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { defineFanOut } from '../notifications/fanOut';
import { followersOf } from './followers';

const QUIET_WINDOW = 30 * MINUTE;

interface Announcement {
  itemId: string;
  /** The item that began the quiet window: this one, or an earlier one. */
  firstItemId: string;
}

export const newItemJob = defineFanOut(
  'announceItem',
  async (ctx, { itemId, firstItemId }: Announcement) => {
    const item = await ctx.db.find('items', itemId);
    const seller = item && (await ctx.db.find('users', item.sellerId));
    if (!item?.listed || !seller) return null;

    const { audience, readerField } = followersOf(ctx, seller.id);
    const { title } = item;
    return {
      // Within the window, only those who followed too late for its first item have yet to hear.
      audience:
        itemId === firstItemId ? audience : audience.where('joinedAfter', '==', firstItemId),
      readerField,
      news: {
        type: 'new_item',
        payload: { itemId, title, nickname: seller.nickname, photoKey: coverKeyOf(item) },
      },
      subject: firstItemId,
    };
  },
);

/** Costs one read and two writes at most, however many follow: a job tells them. */
export async function announceNewItem(tx: Tx, seller: User, item: Item): Promise<void> {
  if (seller.role !== 'influencer') return;
  const latest = await tx.find('quietWindows', seller.id);
  const isQuiet = latest !== undefined && tx.now < latest.endsAt;
  if (!isQuiet)
    tx.set('quietWindows', seller.id, { itemId: item.id, endsAt: after(tx.now, QUIET_WINDOW) });
  const firstItemId = isQuiet ? latest.itemId : item.id;
  enqueue(tx, newItemJob, item.id, { itemId: item.id, firstItemId });
}
