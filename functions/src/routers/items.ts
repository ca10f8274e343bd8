import type { itemActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const itemRoutes: Routes<'items', keyof typeof itemActions> = {};
