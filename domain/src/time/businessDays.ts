import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { dayOf, inSeoul, startOf, type Day } from './seoul';

/** The days on which banks close, each with its name. */
export type Holidays = Readonly<Record<Day, string>>;

export const dayAfter = (day: Day, days = 1): Day => dayOf(addDays(inSeoul(startOf(day)), days));

export const isBusinessDay = (day: Day, holidays: Holidays): boolean =>
  !isWeekend(inSeoul(startOf(day))) && !(day in holidays);

export function nextBusinessDay(day: Day, holidays: Holidays): Day {
  let next = dayAfter(day);
  while (!isBusinessDay(next, holidays)) next = dayAfter(next);
  return next;
}
