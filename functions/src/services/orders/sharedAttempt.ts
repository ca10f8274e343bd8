import type { Context } from '../../core/context';

/** The order that holds an item: the one that an attempt created, or the one that it found. */
export interface Reservation {
  orderId: string;
  buyerId: string;
  isListed: boolean;
}

type AttemptsByItemId = Map<string, Promise<Reservation>>;

const attemptsByInstance = new WeakMap<Context, AttemptsByItemId>();

/**
 * Runs `attempt`, unless this function instance is already running one for `itemId`. In that case
 * it returns the running attempt's reservation, and runs `attempt` only if that one fails.
 * This only saves requests: the item's `lastUpdateTime` precondition is what prevents a double sale.
 */
export function shareAttempt(
  ctx: Context,
  itemId: string,
  attempt: () => Promise<Reservation>,
): Promise<Reservation> {
  const attempts: AttemptsByItemId = attemptsByInstance.get(ctx) ?? new Map();
  attemptsByInstance.set(ctx, attempts);

  const runningAttempt = attempts.get(itemId);
  if (runningAttempt) return runningAttempt.catch(() => attempt());

  const reservation = attempt().finally(() => attempts.delete(itemId));
  attempts.set(itemId, reservation);
  return reservation;
}
