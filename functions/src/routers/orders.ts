import type { orderActions, disputeAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const orderRoutes: Routes<'orders', keyof typeof orderActions> = {};

export const disputeAdminRoutes: Routes<'admin', keyof typeof disputeAdminActions> = {};
