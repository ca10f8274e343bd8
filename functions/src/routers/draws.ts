import type { drawActions, drawAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const drawRoutes: Routes<'events', keyof typeof drawActions> = {};

export const drawAdminRoutes: Routes<'admin', keyof typeof drawAdminActions> = {};
