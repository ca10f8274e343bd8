import type { Routes } from '../../shell/route';

export const disputesRoutes: Routes<{
  ReportProblem: { orderId: string };
  Dispute: { orderId: string };
  AdminDisputes: undefined;
}> = {
  ReportProblem: {
    path: 'orders/:orderId/problem',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).ReportProblemScreen,
  },
  Dispute: {
    path: 'orders/:orderId/dispute',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).DisputeScreen,
  },
  AdminDisputes: {
    path: 'admin/disputes',
    access: 'operator',
    load: async () => (await import('../../shell/deferredCode')).AdminDisputesScreen,
  },
};
