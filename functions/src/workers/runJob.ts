import { after, DAY, HOUR, MINUTE, type Job } from '@danchu/domain';
import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { describeError, ignoring, isStaleWrite } from '../core/errors';
import type { JobKind } from './jobs';

/** No function that runs jobs lives this long, so a lapsed lease has no one behind it. */
export const LEASE = 5 * MINUTE;
const KEEP_FINISHED = 7 * DAY;

const backOff = (failures: number) => Math.min(2 ** (failures - 1) * MINUTE, HOUR);

/** Each write holds only if the job is as this runner left it, which is what makes the lease exclusive. */
function leaseOn({ db }: Context, id: string, readTime: Timestamp | undefined) {
  let lastUpdateTime = readTime;
  return async (fields: Partial<Job>, batch: WriteBatch = db.firestore.batch()) => {
    const results = await batch.update(db.doc('jobs', id), fields, { lastUpdateTime }).commit();
    lastUpdateTime = results.at(-1)?.writeTime;
  };
}

async function runLeased(
  ctx: Context,
  kind: JobKind | undefined,
  job: Job,
  save: ReturnType<typeof leaseOn>,
) {
  const fromNow = (duration: number) => after(ctx.clock.now(), duration);
  // A job still marked as running crashed or timed out, which counts as a failure too.
  const failures = job.failures + Number(job.running);
  await save({ running: true, attempts: job.attempts + 1, failures, runAt: fromNow(LEASE) });

  try {
    if (!kind) throw new Error(`No job is named ${job.kind}`);
    const next = await kind.run(ctx, job.payload, {
      cursor: job.cursor,
      checkpoint: (cursor, batch) => save({ cursor, runAt: fromNow(LEASE) }, batch),
    });
    const timing = next
      ? { runAt: next.againAt }
      : { runAt: null, expiresAt: fromNow(KEEP_FINISHED) };
    await save({ ...timing, running: false, failures: 0, lastError: null });
  } catch (error) {
    const description = describeError(error);
    const [lastError] = description.split('\n');
    // Saved first: a run that was only overtaken ends here, and is no failure to log.
    await save({
      running: false,
      runAt: fromNow(backOff(failures + 1)),
      failures: failures + 1,
      lastError,
    });
    ctx.log.error('Job failed', { jobId: job.id, error: description });
  }
}

/** Runs a job if it is due and no one else holds it. Safe to call from any number of places at once. */
export async function runJob(ctx: Context, kinds: JobKind[], id: string) {
  const snapshot = await ctx.db.doc('jobs', id).get();
  const job = snapshot.data();
  if (!job?.runAt || job.runAt > ctx.clock.now()) return;

  const kind = kinds.find(({ name }) => name === job.kind);
  await runLeased(ctx, kind, job, leaseOn(ctx, id, snapshot.updateTime)).catch(
    ignoring(isStaleWrite),
  );
}
