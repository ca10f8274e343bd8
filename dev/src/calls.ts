import type { ActionName, Area, Fields, Result } from '@danchu/domain';
import type { Backend } from '@danchu/functions/backend';

export type Call = <A extends Area, N extends ActionName<A>>(
  area: A,
  action: N,
  fields?: Fields<A, N>,
) => Promise<Result<A, N>>;

/** Calls a backend in this process. The fields pass through JSON, as they do on the wire. */
export const callsTo =
  (backend: Backend, uid: string | null): Call =>
  (area, action, fields) => {
    const sent: unknown = JSON.parse(JSON.stringify(Object.assign({ action }, fields)));
    return backend.call(area, uid ? { uid } : null, sent) as never;
  };
