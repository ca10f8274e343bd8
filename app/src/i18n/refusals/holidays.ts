import type { HolidayRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const holidayRefusals: Phrases<HolidayRefusal> = {
  ko: {},
  en: {},
};
