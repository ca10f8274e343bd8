import {
  addHideReason,
  allows,
  ESCROW_STATES,
  idOf,
  removeHideReason,
  type News,
  type Order,
  type Suspension,
} from '@danchu/domain';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, resumeQuery, type JobKind } from '../../workers/jobs';
import { updateItem } from '../items/store';
import { realignMarkets } from '../markets/standing';
import { notifyOnce } from '../notifications/notify';
import { applyEvent } from '../orders/transition';
import { alignPayoutsWithStanding } from '../payouts/suspension';

// These jobs carry no verdict. Each step reads the seller's standing in its own transaction, so a
// run that a later decision overtakes can only do what that decision asks.
type StandingJob = JobKind<{ sellerId: string }>;

const ITEMS_PER_STEP = 250;

/** Gives the last item's id, or null after the last page. */
async function alignItemPage(tx: Tx, sellerId: string, cursor: string | null) {
  const isSuspended = (await tx.find('suspensions', sellerId)) !== undefined;
  const own = tx.db.collection('items').where('sellerId', '==', sellerId);
  const items = await tx.list(resumeQuery(own, cursor).limit(ITEMS_PER_STEP));
  for (const item of items) {
    if (item.hiddenFor.includes('suspension') === isSuspended) continue;
    const changeHideReason = isSuspended ? addHideReason : removeHideReason;
    updateItem(tx, item, changeHideReason(item, 'suspension'));
  }
  return items[ITEMS_PER_STEP - 1]?.id ?? null;
}

const itemsJob: StandingJob = {
  name: 'standingItems',
  lane: 'bulk',
  async run(ctx, { sellerId }, { cursor, checkpoint }) {
    const alignAfter = (id: string | null) =>
      transact(ctx, (tx) => alignItemPage(tx, sellerId, id));
    for (let last = await alignAfter(cursor); last; last = await alignAfter(last)) {
      await checkpoint(last);
    }
  },
};

async function warnBuyerOnce(tx: Tx, order: Order, suspension: Suspension) {
  const payload = { orderId: order.id, title: order.listing.title };
  const news: News = { type: 'seller_under_review', payload };
  await notifyOnce(tx, order.buyerId, news, idOf(order.id, suspension.createdAt.getTime()));
}

async function alignOrder(tx: Tx, orderId: string) {
  const order = await tx.get('orders', orderId);
  const suspension = await tx.find('suspensions', order.sellerId);
  if (!suspension || order.kind !== 'purchase' || !ESCROW_STATES.includes(order.state)) return;

  if (suspension.state === 'banned' && allows(order, 'ban_refund', 'operator', tx.now)) {
    await applyEvent(tx, order, 'ban_refund', 'operator');
  } else if (!suspension.orderIds.includes(order.id)) {
    await warnBuyerOnce(tx, order, suspension);
  }
}

const ordersJob: StandingJob = {
  name: 'standingOrders',
  lane: 'money',
  async run(ctx, { sellerId }, { cursor, checkpoint }) {
    const open = ctx.db
      .collection('orders')
      .where('sellerId', '==', sellerId)
      .where('state', 'in', ESCROW_STATES);
    for await (const page of ctx.db.pages(resumeQuery(open, cursor))) {
      for (const { id } of page) {
        await transact(ctx, (tx) => alignOrder(tx, id));
        await checkpoint(id);
      }
    }
  },
};

const payoutsJob: StandingJob = {
  name: 'standingPayouts',
  lane: 'money',
  run: (ctx, { sellerId }) => alignPayoutsWithStanding(ctx, sellerId),
};

export const standingJobs = [itemsJob, ordersJob, payoutsJob];

/** Has the seller's items, orders, payouts and markets follow their standing. Runs under way start over. */
export function alignWithStanding(tx: Tx, sellerId: string) {
  for (const job of standingJobs) enqueue(tx, job, sellerId, { sellerId });
  realignMarkets(tx, sellerId);
}
