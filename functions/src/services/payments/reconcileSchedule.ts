import { dayAfter, dayOf, type Day } from '@danchu/domain';
import type { Context } from '../../core/context';
import { enqueueOnce } from '../../workers/jobs';
import { reconcileJob } from './reconcile';

const CURSOR_ID = 'reconciliation';
/** Limits the load on the gateway after an outage. The next run continues from the cursor. */
const MAX_BACKLOG_DAYS_PER_RUN = 31;

const enqueueDay = (ctx: Context, day: Day) => enqueueOnce(ctx, reconcileJob, day, { day });

/** The oldest day that has no reconciliation job yet. Undefined before the first payment. */
async function findBacklogStart({ db }: Context): Promise<Day | undefined> {
  const cursor = await db.find('scheduleCursors', CURSOR_ID);
  if (cursor) return cursor.nextDay;
  const [firstPayment] = await db.list(db.collection('payments').orderBy('createdAt').limit(1));
  return firstPayment && dayOf(firstPayment.createdAt);
}

/** Enqueues a reconciliation job for yesterday, and for the days that earlier runs missed. */
export async function scheduleReconciliations(ctx: Context) {
  if (!ctx.gateway) return;
  const yesterday = dayAfter(dayOf(ctx.clock.now()), -1);
  await enqueueDay(ctx, yesterday);

  const startDay = await findBacklogStart(ctx);
  if (!startDay) return;
  for (let offset = 0; offset < MAX_BACKLOG_DAYS_PER_RUN; offset += 1) {
    const day = dayAfter(startDay, offset);
    if (day > yesterday) return;
    await enqueueDay(ctx, day);
    await ctx.db.doc('scheduleCursors', CURSOR_ID).set({ nextDay: dayAfter(day, 1) });
  }
}
