import type { accountActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const accountRoutes: Routes<'account', keyof typeof accountActions> = {
  serverTime: async ({ clock }) => ({ readAt: clock.now() }),
};
