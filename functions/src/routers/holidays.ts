import type { holidayAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const holidayAdminRoutes: Routes<'admin', keyof typeof holidayAdminActions> = {};
