import type { promotionActions, promotionAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const promotionRoutes: Routes<'events', keyof typeof promotionActions> = {};

export const promotionAdminRoutes: Routes<'admin', keyof typeof promotionAdminActions> = {};
