import type { Routes } from '../../shell/route';

export const notificationsRoutes: Routes<{
  Notifications: undefined;
}> = {
  Notifications: {
    path: 'notifications',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).NotificationsScreen,
  },
};
