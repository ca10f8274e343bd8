import type { Routes } from '../../shell/route';

export const moderationRoutes: Routes<{
  AdminApplications: undefined;
  AdminReports: undefined;
  AdminSuspensions: undefined;
}> = {
  AdminApplications: {
    path: 'admin/applications',
    access: 'operator',
    load: async () => (await import('../../shell/deferredCode')).ApplicationsScreen,
  },
  AdminReports: {
    path: 'admin/reports',
    access: 'operator',
    load: async () => (await import('../../shell/deferredCode')).ReportsScreen,
  },
  AdminSuspensions: {
    path: 'admin/suspensions',
    access: 'operator',
    load: async () => (await import('../../shell/deferredCode')).SuspensionsScreen,
  },
};
