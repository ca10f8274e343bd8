import type { holidayAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import {
  importHolidays,
  previewHolidays,
  removeHoliday,
  saveHoliday,
} from '../services/holidays/edit';

export const holidayAdminRoutes: Routes<'admin', keyof typeof holidayAdminActions> = {
  saveHoliday,
  removeHoliday,
  previewHolidays,
  importHolidays,
};
