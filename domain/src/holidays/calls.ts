import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { lineField } from '../fields';
import type { Day } from '../time';
import { typedDayField } from './typedDay';

export type HolidayRefusal =
  | 'unreadable_date'
  | 'ambiguous_date'
  | 'unreadable_date_on_line' // {line, value}
  | 'ambiguous_date_on_line' // {line, value}
  | 'several_dates_on_line' // {line}
  | 'unclosed_quote_on_line' // {line}
  | 'name_too_long_on_line' // {line, max}
  | 'no_holidays_found'
  | 'too_many_holidays'; // {max}

export const MAX_HOLIDAY_NAME_LENGTH = 80;
export const holidayNameField = lineField({ min: 0, max: MAX_HOLIDAY_NAME_LENGTH });

export interface Holiday {
  day: Day;
  name: string;
}

export interface HolidayImport {
  holidays: (Holiday & { change: 'added' | 'renamed' | 'none' })[];
  /** Titles, headers and notes: the lines that hold no date. */
  skippedLines: number[];
}

const pastedTable = v.object({ text: v.string() });

export const holidayAdminActions = {
  saveHoliday: action({
    access: 'operator',
    input: v.object({ day: typedDayField, name: holidayNameField }),
  }),
  removeHoliday: action({ access: 'operator', input: v.object({ day: typedDayField }) }),
  previewHolidays: action({
    access: 'operator',
    readOnly: true,
    input: pastedTable,
    result: returns<HolidayImport>(),
  }),
  /** Adds to the table; no other date is lost. */
  importHolidays: action({
    access: 'operator',
    input: pastedTable,
    result: returns<HolidayImport>(),
  }),
};
