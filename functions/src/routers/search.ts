import type { searchActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const searchRoutes: Routes<'items', keyof typeof searchActions> = {};
