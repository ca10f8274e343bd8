import { expect, it } from 'vitest';
import { holidaysOf, isRunningOut } from './documents';

it('warns once the holiday table ends within 90 days', () => {
  const known = holidaysOf(undefined);
  expect(isRunningOut(known, '2027-09-27')).toBe(false);
  expect(isRunningOut(known, '2027-09-28')).toBe(true);
  expect(isRunningOut({}, '2027-01-01')).toBe(true);
});
