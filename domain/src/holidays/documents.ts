import { dayAfter, type Day, type Holidays } from '../time';
import { KNOWN_HOLIDAYS } from './known';

/** The whole holiday table is one document, written when an operator first changes it. */
export interface Calendar {
  holidays: Holidays;
}

export const CALENDAR_ID = 'kr';

export const holidaysOf = (calendar: Calendar | null | undefined): Holidays =>
  calendar?.holidays ?? KNOWN_HOLIDAYS;

export const HOLIDAY_WARNING_DAYS = 90;

/** Past the table's last date every weekday counts as a business day, so the operator is warned in time. */
export function isRunningOut(holidays: Holidays, today: Day): boolean {
  const horizon = dayAfter(today, HOLIDAY_WARNING_DAYS);
  return Object.keys(holidays).every((day) => day <= horizon);
}

export interface HolidayCollections {
  calendars: Calendar;
}
