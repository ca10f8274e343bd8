import * as v from 'valibot';

/** Who may call: `signed_in` has no profile yet, `member` has one. */
export type Access = 'anyone' | 'signed_in' | 'member' | 'influencer' | 'operator';

export interface RateLimit {
  calls: number;
  minutes: number;
}

export interface Action<
  A extends Access = Access,
  S extends v.GenericSchema = v.GenericSchema,
  R = unknown,
> {
  access: A;
  input: S;
  /** Counted per caller. */
  rateLimit?: RateLimit;
  /** Keeps an operator's action out of the operator log. */
  readOnly?: true;
  result?: R;
}

/** Names an action's result type; it has no value at run time. */
export const returns = <R extends object>(): R | undefined => undefined;

export const action = <A extends Access, S extends v.GenericSchema, R = void>(
  declaration: Action<A, S, R>,
): Action<A, S, R> => declaration;

export const noInput = v.object({});
