import { FAILURES_BEFORE_ALERT, type JobLane } from '@danchu/domain';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../core/context';
import { describeError } from '../core/errors';
import { newJob, type JobKind, type JobRun, type Sweep } from './jobs';
import { runJob } from './runJob';

const CONCURRENCY = 16;

export interface SweepReport {
  handled: number;
  /** The paths of the documents that could not be handled. */
  failed: string[];
}

/**
 * Merges the reports of concurrent sweeps. It rejects only after all of them have settled, because
 * Cloud Functions throttles the CPU of work that outlives its invocation.
 */
export async function joinSweeps(sweeps: Promise<SweepReport>[]): Promise<SweepReport> {
  await Promise.allSettled(sweeps);
  const reports = await Promise.all(sweeps);
  return {
    handled: reports.reduce((sum, report) => sum + report.handled, 0),
    failed: reports.flatMap((report) => report.failed),
  };
}

/** One bad document does not stop the rest. */
async function forEachDue(
  ctx: Context,
  due: Query<unknown>,
  handle: (id: string) => Promise<unknown>,
) {
  const report: SweepReport = { handled: 0, failed: [] };
  for await (const page of ctx.db.pages(due)) {
    await pMap(
      page,
      async ({ id, ref: { path } }) => {
        try {
          await handle(id);
          report.handled += 1;
        } catch (error) {
          report.failed.push(path);
          ctx.log.error('Sweep could not handle a document', { path, error: describeError(error) });
        }
      },
      { concurrency: CONCURRENCY },
    );
  }
  return report;
}

const unleasedRun: JobRun = {
  cursor: null,
  checkpoint: async (_cursor, batch) => void (await batch?.commit()),
};

/** Leaves a failing job behind, which puts the document on the operator's list. */
async function alertOperator(
  { db, clock }: Context,
  { job: kind }: Sweep,
  id: string,
  error: unknown,
) {
  const job = newJob(kind, id, { id }, clock.now());
  if ((await db.find('jobs', job.id))?.runAt) return;
  const [lastError = null] = describeError(error).split('\n');
  await db.doc('jobs', job.id).set({ ...job, failures: FAILURES_BEFORE_ALERT, lastError });
}

export async function runSweep(ctx: Context, sweep: Sweep): Promise<SweepReport> {
  const due = await sweep.due(ctx);
  if (!due) return { handled: 0, failed: [] };
  return forEachDue(ctx, due, (id) =>
    sweep.job.run(ctx, { id }, unleasedRun).catch(async (error: unknown) => {
      await alertOperator(ctx, sweep, id, error);
      throw error;
    }),
  );
}

/** Picks up the jobs that no trigger finished: those for later, those that failed, and lapsed leases. */
export function runDueJobs(ctx: Context, kinds: JobKind[], lane: JobLane): Promise<SweepReport> {
  const due = ctx.db
    .collection('jobs')
    .where('lane', '==', lane)
    .where('runAt', '<=', ctx.clock.now())
    .orderBy('runAt');
  return forEachDue(ctx, due, (id) => runJob(ctx, kinds, id));
}
