import { CALENDAR_ID, holidaysOf, type Holidays } from '@danchu/domain';
import type { Tx } from '../../core/transaction';

export async function readHolidays(source: Pick<Tx, 'find'>): Promise<Holidays> {
  return holidaysOf(await source.find('calendars', CALENDAR_ID));
}
