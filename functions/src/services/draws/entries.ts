import { drawStateAt, idOf, Refusal } from '@danchu/domain';
import type { Database } from '../../core/database';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { defineRecount } from '../../workers/recount';

export const entriesOf = (db: Database, drawId: string) =>
  db.collection('drawEntries').where('drawId', '==', drawId);

export const entrantRecount = defineRecount('countEntrants', async ({ db, clock }, drawId) => {
  const entrantCount = await db.count(entriesOf(db, drawId));
  await db.doc('draws', drawId).update({ entrantCount, countedAt: clock.now() });
});

export const enter: Handler<'events', 'enter'> = async (ctx, member, { drawId }) => {
  const id = idOf(member.id, drawId);
  await transact(ctx, async (tx) => {
    const [draw, entry] = await Promise.all([tx.get('draws', drawId), tx.find('drawEntries', id)]);
    if (entry) return;
    if (member.role === 'admin') throw new Refusal('operators_cannot_enter');
    if (drawStateAt(draw, tx.now) !== 'open') throw new Refusal('draw_not_open');
    const result = { won: false, orderId: null };
    tx.create('drawEntries', id, { id, drawId, userId: member.id, createdAt: tx.now, ...result });
  });
  await entrantRecount.request(ctx, drawId);
};
