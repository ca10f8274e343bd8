import { REGION, SECOND, SEOUL } from '@danchu/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createBackend, type Backend } from './backend';
import { createCallable } from './callable';
import type { Services } from './core/context';
import { describeError } from './core/errors';
import { signInReturnLink } from './services/accounts/providerReturn';
import { LEASE } from './workers/runJob';
import { joinSweeps } from './workers/sweep';

const regionOptions = { region: REGION };
const workerOptions = { ...regionOptions, timeoutSeconds: LEASE / SECOND - 60 };

/** The deployable functions. Services are made on first use, because secrets cannot be read before. */
export function createCloudFunctions(createServices: () => Services) {
  let backend: Backend | undefined;
  const getBackend = () => (backend ??= createBackend(createServices()));

  return {
    account: createCallable('account', getBackend),
    items: createCallable('items', getBackend),
    orders: createCallable('orders', getBackend),
    wardrobes: createCallable('wardrobes', getBackend),
    events: createCallable('events', getBackend),
    admin: createCallable('admin', getBackend),

    paymentWebhook: onRequest(regionOptions, async ({ headers, rawBody }, response) => {
      try {
        const isGenuine = await getBackend().receiveWebhook({ headers, body: String(rawBody) });
        response.sendStatus(isGenuine ? 200 : 400);
      } catch (error) {
        // Left uncaught, the gateway's error would be logged without redaction.
        getBackend().ctx.log.error('Webhook failed', { error: describeError(error) });
        response.sendStatus(500);
      }
    }),

    signInReturn: onRequest(regionOptions, ({ body }, response) => {
      const link = signInReturnLink(getBackend().ctx, body);
      if (link) response.redirect(303, link);
      else response.sendStatus(400);
    }),

    startJob: onDocumentWritten({ ...workerOptions, document: 'jobs/{id}' }, async ({ data }) => {
      if (data?.after.get('attempts') === 0) await getBackend().runJob(data.after.id);
    }),

    sweepEveryMinute: onSchedule(
      { ...workerOptions, schedule: '* * * * *', timeZone: SEOUL },
      async () => {
        await joinSweeps([getBackend().sweepEveryMinute(), getBackend().runDueJobs()]);
      },
    ),

    sweepHourly: onSchedule(
      { ...workerOptions, schedule: '30 * * * *', timeZone: SEOUL },
      async () => {
        await getBackend().sweepHourly();
      },
    ),
  };
}
