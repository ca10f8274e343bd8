import { Refusal, REGION, type Area, type RefusalCode } from '@danchu/domain';
import {
  HttpsError,
  onCall,
  type FunctionsErrorCode,
  type HttpsFunction,
} from 'firebase-functions/https';
import type { Backend } from './backend';
import { getIdentity } from './core/caller';
import { getClientKey } from './core/clientKey';
import { describeError } from './core/errors';
import { findLimitViolation } from './core/requestLimits';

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

const toHttpsError = ({ code, values }: Refusal) =>
  new HttpsError(STATUS[code] ?? 'failed-precondition', code, { ...values, code });

/**
 * `onCall` decodes the body before its handler runs. On deep nesting or an unknown `@type` it
 * answers with an internal error and can log the data, so the limits are checked ahead of it.
 */
function addLimitCheck<Callable extends HttpsFunction>(callable: Callable): Callable {
  function handleRequest(...[request, response]: Parameters<HttpsFunction>) {
    const violation = findLimitViolation(request.body?.data);
    if (!violation) return callable(request, response);
    response.set('Access-Control-Allow-Origin', '*');
    response.status(400).json({ error: toHttpsError(violation) });
  }
  // The deployment metadata is stored in properties of the function.
  return Object.assign(handleRequest, callable);
}

export function createCallable(area: Area, getBackend: () => Backend) {
  const callable = onCall({ region: REGION }, async ({ auth, data, rawRequest }) => {
    const backend = getBackend();
    try {
      const clientKey = getClientKey(rawRequest.get('x-forwarded-for'));
      const result = await backend.call(area, getIdentity(auth), data, clientKey);
      // The callable protocol has no dates; JSON turns them into ISO strings.
      return JSON.parse(JSON.stringify(result));
    } catch (error) {
      if (error instanceof Refusal) throw toHttpsError(error);
      backend.ctx.log.error('Call failed', { area, error: describeError(error) });
      // The client SDK uses the message `internal` for a lost connection, so this one must differ.
      throw new HttpsError('internal', 'Internal server error');
    }
  });
  return addLimitCheck(callable);
}
