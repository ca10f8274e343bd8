import type { Context } from '../../core/context';

/** For each function instance, the first unfinished Buy of each item id. */
const firstAttemptsByInstance = new WeakMap<Context, Map<string, Promise<unknown>>>();

/**
 * Runs `attempt` at once, unless this instance is already running one for `itemId`. In that case it
 * waits for that one to end, and then usually finds the item reserved without opening a transaction.
 * This only saves requests: the item's `lastUpdateTime` precondition is what prevents a double sale.
 */
export async function runAfterFirstAttempt<T>(
  ctx: Context,
  itemId: string,
  attempt: () => Promise<T>,
): Promise<T> {
  const firstAttempts = firstAttemptsByInstance.get(ctx) ?? new Map<string, Promise<unknown>>();
  firstAttemptsByInstance.set(ctx, firstAttempts);

  const firstAttempt = firstAttempts.get(itemId);
  if (firstAttempt) {
    await Promise.allSettled([firstAttempt]);
    return attempt();
  }
  const result = attempt().finally(() => firstAttempts.delete(itemId));
  firstAttempts.set(itemId, result);
  return result;
}
