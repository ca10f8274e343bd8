import { after, drawStateAt, idOf, MINUTE, Refusal, type Draw } from '@danchu/domain';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';
import { defineFanOut } from '../notifications/fanOut';
import { notify } from '../notifications/notify';
import { createPrizeOrder } from '../orders/prize';
import { entriesOf } from './entries';
import { pickEvenly } from './pick';
import { stateFields } from './schedule';

const ENTRIES_PER_PAGE = 2_000;
/** Longer than a call can live, so the job finds work only after a crash. */
const RESUME_AFTER = 2 * MINUTE;

interface DrawRun {
  drawId: string;
  operatorId: string;
}

export const drawLostJob = defineFanOut(
  'announceDrawResult',
  ({ db }, payload: { drawId: string; title: string }) => ({
    audience: entriesOf(db, payload.drawId).where('won', '==', false),
    readerField: 'userId',
    news: { type: 'draw_lost', payload },
    subject: payload.drawId,
  }),
);

async function* entrantsOf({ db }: Context, drawId: string) {
  for await (const page of db.pages(entriesOf(db, drawId).select('userId'), ENTRIES_PER_PAGE))
    yield* page.map((entry): string => entry.get('userId'));
}

/** Those who have left Danchu, or become operators, since they entered. */
async function ineligibleAmong(tx: Tx, userIds: string[]) {
  const users = await Promise.all(userIds.map((userId) => tx.find('users', userId)));
  return userIds.filter((_, index) => !users[index] || users[index].role === 'admin');
}

function award(tx: Tx, draw: Draw, winnerIds: string[], operatorId: string) {
  const about = { drawId: draw.id, title: draw.title };
  for (const winnerId of winnerIds) {
    const orderId = createPrizeOrder(tx, draw, winnerId, operatorId);
    tx.update('drawEntries', idOf(winnerId, draw.id), { won: true, orderId });
    notify(tx, winnerId, { type: 'draw_won', payload: { ...about, orderId } }, draw.id);
  }
  tx.update('draws', draw.id, { state: 'drawn', dueAt: null });
  enqueue(tx, drawLostJob, draw.id, about);
}

/** A pick counts only once it commits, with all its orders; of two at once, the second is dropped. */
async function settle(ctx: Context, { drawId, operatorId }: DrawRun): Promise<void> {
  for (;;) {
    const draw = await ctx.db.find('draws', drawId);
    if (!draw || draw.state === 'drawn') return;
    const picked = await pickEvenly(entrantsOf(ctx, drawId), draw.winnersCount);

    await transact(ctx, async (tx) => {
      if ((await tx.get('draws', drawId)).state === 'drawn') return;
      const ineligible = await ineligibleAmong(tx, picked);
      for (const userId of ineligible) tx.delete('drawEntries', idOf(userId, drawId));
      if (ineligible.length === 0) award(tx, draw, picked, operatorId);
    });
  }
}

export const resumeDrawJob: JobKind<DrawRun> = { name: 'resumeDraw', lane: 'bulk', run: settle };

export const runDraw: Handler<'admin', 'runDraw'> = async (ctx, operator, { drawId }) => {
  const run = { drawId, operatorId: operator.id };
  await transact(ctx, async (tx) => {
    const draw = await tx.get('draws', drawId);
    if (draw.state === 'drawn') return;
    if (drawStateAt(draw, tx.now) !== 'closed') throw new Refusal('draw_not_closed');
    // Writing the draw waits for any last-second entry that is still committing.
    tx.update('draws', drawId, stateFields(draw, tx.now));
    enqueue(tx, resumeDrawJob, drawId, run, after(tx.now, RESUME_AFTER));
  });
  await settle(ctx, run);
};
