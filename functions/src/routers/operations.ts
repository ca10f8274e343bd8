import type { operationAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const operationAdminRoutes: Routes<'admin', keyof typeof operationAdminActions> = {};
