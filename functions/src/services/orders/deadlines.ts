import { overdueEvent, Refusal, withSchedule, type Order } from '@danchu/domain';
import type { Context } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';
import { askGatewayAbout } from '../payments/settle';
import { tellAbout, type OrderNoticeType } from './news';
import { applyEvent } from './transition';

const REMINDERS: Partial<Record<Order['state'], ['buyerId' | 'sellerId', OrderNoticeType]>> = {
  paid: ['sellerId', 'ship_reminder'],
  shipped: ['buyerId', 'undelivered_reminder'],
  delivered: ['buyerId', 'confirm_reminder'],
  disputed: ['buyerId', 'return_reminder'],
};

const isDue = (order: Order, now: Date) => order.dueAt !== null && order.dueAt <= now;

function remind(tx: Tx, order: Order): Order {
  const reminder = order.remindAt && REMINDERS[order.state];
  if (!reminder) throw new Error(`Order ${order.id} is due, but has no deadline or reminder`);
  const [reader, type] = reminder;
  tellAbout(tx, order, order[reader], type);

  const reminded = withSchedule<Order>({ ...order, remindAt: null }, tx.now);
  tx.set('orders', order.id, reminded);
  return reminded;
}

/** An order with whatever has fallen due applied. Calls begin with it, so nothing depends on when the sweep ran. */
export async function catchUp(ctx: Context, orderId: string): Promise<Order> {
  const stored = await ctx.db.find('orders', orderId);
  if (!stored) throw new Refusal('not_found');
  if (!isDue(stored, ctx.clock.now())) return stored;

  await askGatewayAbout(ctx, stored);
  return transact(ctx, async (tx) => {
    const order = await tx.get('orders', orderId);
    if (!isDue(order, tx.now)) return order;
    const event = overdueEvent(order, tx.now);
    return event ? applyEvent(tx, order, event, 'system') : remind(tx, order);
  });
}

export const deadlineSweep: Sweep = {
  job: {
    name: 'order_deadline',
    lane: 'money',
    run: async (ctx, { id }) => void (await catchUp(ctx, id)),
  },
  due: ({ db, clock }) =>
    db.collection('orders').where('dueAt', '<=', clock.now()).orderBy('dueAt').select('dueAt'),
};
