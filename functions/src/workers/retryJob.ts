import type { Handler } from '../core/dispatch';
import { transact } from '../core/transaction';
import { jobKinds } from './registry';
import { runJob } from './runJob';

/** Runs a failing job now instead of at its next turn. One that is running is left alone. */
export const retryJob: Handler<'admin', 'retryJob'> = async (ctx, _operator, { jobId }) => {
  await transact(ctx, async (tx) => {
    const { runAt, running, failures } = await tx.get('jobs', jobId);
    if (runAt && !running && failures > 0) tx.update('jobs', jobId, { runAt: tx.now });
  });
  await runJob(ctx, jobKinds, jobId);
};
