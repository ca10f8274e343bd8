import { Refusal } from '@danchu/domain';
import type { Context } from '../../core/context';
import { describeError } from '../../core/errors';

/** For `.catch` on a gateway call that a person is waiting for, and can simply try again. */
export const refuseAsUnavailable =
  ({ log }: Context) =>
  (error: unknown): never => {
    log.error('The gateway did not answer', { error: describeError(error) });
    throw new Refusal('gateway_unavailable');
  };
