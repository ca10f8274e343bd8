import { Refusal, REGION, SECOND, SEOUL, type Area, type RefusalCode } from '@danchu/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createBackend, type Backend } from './backend';
import type { Services } from './core/context';
import { describeError } from './core/errors';
import { signInReturnLink } from './services/accounts/providerReturn';
import { LEASE } from './workers/runJob';

const STATUS: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  sign_in_required: 'unauthenticated',
  not_allowed: 'permission-denied',
  not_found: 'not-found',
  unknown_action: 'invalid-argument',
  invalid_input: 'invalid-argument',
  input_too_large: 'invalid-argument',
  too_many_requests: 'resource-exhausted',
  busy: 'aborted',
};

const inSeoul = { region: REGION };
const worker = { ...inSeoul, timeoutSeconds: LEASE / SECOND - 60 };

/** The deployable functions. Services are made on first use, because secrets cannot be read before. */
export function createCloudFunctions(createServices: () => Services) {
  let made: Backend | undefined;
  const backend = () => (made ??= createBackend(createServices()));

  const callable = (area: Area) =>
    onCall(inSeoul, async ({ auth, data }) => {
      try {
        const result = await backend().call(area, auth ? { uid: auth.uid } : null, data);
        // The callable protocol has no dates; JSON turns them into ISO strings.
        return JSON.parse(JSON.stringify(result));
      } catch (error) {
        if (error instanceof Refusal) {
          const { code, values } = error;
          throw new HttpsError(STATUS[code] ?? 'failed-precondition', code, { ...values, code });
        }
        backend().ctx.log.error('Call failed', { area, error: describeError(error) });
        throw new HttpsError('internal', 'internal');
      }
    });

  return {
    account: callable('account'),
    items: callable('items'),
    orders: callable('orders'),
    wardrobes: callable('wardrobes'),
    events: callable('events'),
    admin: callable('admin'),

    paymentWebhook: onRequest(inSeoul, async ({ headers, rawBody }, response) => {
      const isGenuine = await backend().receiveWebhook({ headers, body: String(rawBody) });
      response.sendStatus(isGenuine ? 200 : 400);
    }),

    signInReturn: onRequest(inSeoul, ({ body }, response) => {
      const link = signInReturnLink(backend().ctx, body);
      if (link) response.redirect(303, link);
      else response.sendStatus(400);
    }),

    startJob: onDocumentWritten({ ...worker, document: 'jobs/{id}' }, async ({ data }) => {
      if (data?.after.get('attempts') === 0) await backend().runJob(data.after.id);
    }),

    sweepEveryMinute: onSchedule(
      { ...worker, schedule: '* * * * *', timeZone: SEOUL },
      async () => {
        await Promise.all([backend().sweepEveryMinute(), backend().runDueJobs()]);
      },
    ),

    sweepHourly: onSchedule({ ...worker, schedule: '30 * * * *', timeZone: SEOUL }, async () => {
      await backend().sweepHourly();
    }),
  };
}
