import type { bankActions, moneyAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const bankRoutes: Routes<'account', keyof typeof bankActions> = {};

export const moneyAdminRoutes: Routes<'admin', keyof typeof moneyAdminActions> = {};
