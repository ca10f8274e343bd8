import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { after, DAY } from './durations';
import { dayOf, startOf, type Day } from './seoul';

/** The days on which banks close, each with its name. */
export type Holidays = Readonly<Record<Day, string>>;

export const dayAfter = (day: Day, days = 1): Day => dayOf(after(startOf(day), days * DAY));

export const isBusinessDay = (day: Day, holidays: Holidays): boolean =>
  !isWeekend(parseISO(day)) && !(day in holidays);

export function nextBusinessDay(day: Day, holidays: Holidays): Day {
  let next = dayAfter(day);
  while (!isBusinessDay(next, holidays)) next = dayAfter(next);
  return next;
}
