import { expect, test } from 'vitest';
import { nextBusinessDay } from './businessDays';
import { dayOf } from './seoul';

const holidays = {
  '2026-05-25': '대체공휴일',
  '2026-09-24': '추석',
  '2026-09-25': '추석',
  '2027-01-01': '1월 1일',
};

test.each([
  ['a Thursday', '2026-05-14T15:00:00+09:00', '2026-05-15'],
  ['the last second of a Thursday', '2026-05-21T23:59:59+09:00', '2026-05-22'],
  ['a Friday in Seoul that is Thursday in UTC', '2026-05-22T00:30:00+09:00', '2026-05-26'],
  ['a Saturday', '2026-05-16T12:00:00+09:00', '2026-05-18'],
  ['the eve of Chuseok', '2026-09-23T12:00:00+09:00', '2026-09-28'],
  ['the last day of the year', '2026-12-31T12:00:00+09:00', '2027-01-04'],
])('the business day after %s', (_name, time, expected) => {
  expect(nextBusinessDay(dayOf(new Date(time)), holidays)).toBe(expected);
});
