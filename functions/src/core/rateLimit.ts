import { idOf, MINUTE, Refusal, type RateLimit } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from './context';

/** Counts one use in a fixed window, and refuses past the limit. It takes no lock, so a burst cannot jam it. */
export async function countAgainst({ db, clock }: Context, key: string, limit: RateLimit) {
  const now = clock.now().getTime();
  const length = limit.minutes * MINUTE;
  const windowEnd = (Math.floor(now / length) + 1) * length;
  const id = idOf(key, windowEnd);

  await db
    .doc('rateLimits', id)
    .set({ count: FieldValue.increment(1), expiresAt: new Date(windowEnd) }, { merge: true });
  const used = await db.find('rateLimits', id);
  if (used && used.count > limit.calls) {
    throw new Refusal('too_many_requests', { minutes: Math.ceil((windowEnd - now) / MINUTE) });
  }
}
