import type { searchActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { search } from '../services/search/search';

export const searchRoutes: Routes<'items', keyof typeof searchActions> = { search };
