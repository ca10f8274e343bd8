import {
  parseWithDates,
  Refusal,
  SECOND,
  type ActionName,
  type Area,
  type Fields,
  type RefusalCode,
  type RefusalValues,
  type Result,
} from '@danchu/domain';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { requestCheck } from './checkRequests';
import { Failure } from './failure';
import { firebase } from './firebase';
import { requireOnline } from './online';

const TIMEOUT = 45 * SECOND;

function translate(error: unknown): Error {
  if (!(error instanceof FunctionsError)) return new Failure('unexpected', error);
  if (error.details) {
    const { code, ...values } = error.details as RefusalValues & { code: RefusalCode };
    return new Refusal(code, values);
  }
  // The SDK calls a lost connection `internal` too, and tells them apart only by HTTP status 0.
  const isServerFault = error.code === 'functions/internal' && !error.message.endsWith('[0]');
  return new Failure(isServerFault ? 'unexpected' : 'unreachable', error);
}

/** One request, sent whatever the online state. Throws a `Refusal` or a `Failure`. */
export async function send(area: Area, action: string, fields: unknown): Promise<unknown> {
  const callable = httpsCallable(firebase().functions, area, { timeout: TIMEOUT });
  // JSON leaves out undefined fields, which the SDK would send as null.
  const request: unknown = JSON.parse(JSON.stringify({ ...Object(fields), action }));
  try {
    return parseWithDates(JSON.stringify((await callable(request)).data));
  } catch (error) {
    const translated = translate(error);
    if (translated instanceof Failure) requestCheck('silence');
    throw translated;
  }
}

/** Calls an action of the contract. Offline it fails at once, and nothing is sent later. */
export async function call<A extends Area, N extends ActionName<A>>(
  area: A,
  action: N,
  fields: Fields<A, N>,
): Promise<Result<A, N>> {
  requireOnline();
  return (await send(area, action, fields)) as Result<A, N>;
}
