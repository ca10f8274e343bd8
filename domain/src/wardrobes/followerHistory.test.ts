import { expect, test } from 'vitest';
import { followersByDay } from './followerHistory';

test('a day with no count keeps the figure before it, from outside the range too', () => {
  const history = { id: 'seoyun', counts: { '2026-05-01': 12, '2026-03-02': 7 } };
  expect(followersByDay(history, '2026-05-02', 3)).toEqual([
    { day: '2026-04-30', count: 7 },
    { day: '2026-05-01', count: 12 },
    { day: '2026-05-02', count: 12 },
  ]);
});

test('before the first follower the figure is zero', () => {
  expect(followersByDay(undefined, '2026-05-02', 1)).toEqual([{ day: '2026-05-02', count: 0 }]);
});
