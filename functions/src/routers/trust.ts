import type { trustActions, trustAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const trustRoutes: Routes<'wardrobes', keyof typeof trustActions> = {};

export const trustAdminRoutes: Routes<'admin', keyof typeof trustAdminActions> = {};
