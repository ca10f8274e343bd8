import { randomInt } from 'node:crypto';

/**
 * Picks `count` of any number of candidates, each set as likely as any other, and holds only the
 * picks in memory (reservoir sampling). With fewer candidates, it picks them all.
 */
export async function pickEvenly<T>(
  candidates: AsyncIterable<T> | Iterable<T>,
  count: number,
  randomBelow: (limit: number) => number = randomInt,
): Promise<T[]> {
  const picked: T[] = [];
  let seen = 0;
  for await (const candidate of candidates) {
    const place = seen < count ? seen : randomBelow(seen + 1);
    if (place < count) picked[place] = candidate;
    seen += 1;
  }
  return picked;
}
