import type { Holidays } from '../time';

export interface HolidayCollections {
  calendars: { holidays: Holidays };
}
