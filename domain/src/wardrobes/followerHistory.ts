import { dayAfter, type Day } from '../time';
import type { FollowerHistory } from './documents';

/** One figure for each of the days up to `lastDay`. A day with no count keeps the one before. */
export function followersByDay(
  history: FollowerHistory | null | undefined,
  lastDay: Day,
  days: number,
): { day: Day; count: number }[] {
  const counts = history?.counts ?? {};
  const countedDays = Object.keys(counts).sort().reverse();
  return Array.from({ length: days }, (_, index) => {
    const day = dayAfter(lastDay, index + 1 - days);
    const lastCounted = countedDays.find((counted) => counted <= day);
    return { day, count: counts[lastCounted ?? day] ?? 0 };
  });
}
