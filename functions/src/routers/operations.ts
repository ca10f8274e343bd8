import type { operationAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { retryJob } from '../workers/retryJob';

export const operationAdminRoutes: Routes<'admin', keyof typeof operationAdminActions> = {
  retryJob,
};
