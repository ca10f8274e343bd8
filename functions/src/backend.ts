import { JOB_LANES, type Area } from '@danchu/domain';
import type { Identity } from './core/caller';
import { createContext, type Services } from './core/context';
import { dispatch } from './core/dispatch';
import type { Webhook } from './integrations/paymentGateway';
import { routers } from './routers';
import { receiveWebhook } from './services/payments/settle';
import { scheduleReconciliations } from './services/payments/reconcileSchedule';
import { hourlySweeps, jobKinds, minuteSweeps } from './workers/registry';
import { runJob } from './workers/runJob';
import { joinSweeps, runDueJobs, runSweep } from './workers/sweep';

/** All that the server does, with no transport around it. */
export function createBackend(services: Services) {
  const ctx = createContext(services);
  return {
    ctx,
    call: (area: Area, identity: Identity | null, data: unknown, clientKey?: string | null) =>
      dispatch(ctx, routers, area, identity, data, clientKey),
    /** False if the webhook is not the gateway's. */
    receiveWebhook: (webhook: Webhook) => receiveWebhook(ctx, webhook),
    runJob: (id: string) => runJob(ctx, jobKinds, id),
    runDueJobs: () => joinSweeps(JOB_LANES.map((lane) => runDueJobs(ctx, jobKinds, lane))),
    sweepEveryMinute: () => joinSweeps(minuteSweeps.map((sweep) => runSweep(ctx, sweep))),
    async sweepHourly() {
      await scheduleReconciliations(ctx);
      return joinSweeps(hourlySweeps.map((sweep) => runSweep(ctx, sweep)));
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
