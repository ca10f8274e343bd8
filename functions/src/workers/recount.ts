import { after, idOf, MINUTE } from '@danchu/domain';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Context } from '../core/context';
import { ignoring, isMissing } from '../core/errors';
import { enqueueOnce, type JobKind } from './jobs';

/**
 * A stored count that follows its documents. It is recounted at the first tap of a minute and again
 * when that minute ends, so a rush of taps costs its subject two writes.
 */
export function defineRecount(
  name: string,
  recount: (ctx: Context, subjectId: string) => Promise<unknown>,
) {
  const job: JobKind<{ subjectId: string; minuteEndsAt: Date }> = {
    name,
    lane: 'bulk',
    async run(ctx, { subjectId, minuteEndsAt }) {
      const isEarly = ctx.clock.now() < minuteEndsAt;
      await recount(ctx, subjectId).catch(ignoring(isMissing));
      return isEarly ? { againAt: minuteEndsAt } : undefined;
    },
  };

  /** Call it after the counted document is written or deleted. */
  function request(ctx: Context, subjectId: string) {
    const minuteEndsAt = after(startOfMinute(ctx.clock.now()), MINUTE);
    return enqueueOnce(ctx, job, idOf(subjectId, minuteEndsAt.getTime()), {
      subjectId,
      minuteEndsAt,
    });
  }

  return { job, request };
}
