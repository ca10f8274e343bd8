import type { ActionName, Area, Fields, Result } from '@danchu/domain';
import { requestCheck } from './checkRequests';
import { Failure } from './failure';
import { loadFirebase } from './firebase';
import { requireOnline } from './online';

/** One request, sent whatever the online state. Throws a `Refusal` or a `Failure`. */
export async function send(area: Area, action: string, fields: unknown): Promise<unknown> {
  try {
    const { functions } = await loadFirebase();
    return await functions.send(area, action, fields);
  } catch (error) {
    if (error instanceof Failure) requestCheck('silence');
    throw error;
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
