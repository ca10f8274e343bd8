import type { Routes } from '../../shell/route';

export const ordersRoutes: Routes<{
  My: undefined;
  Order: { orderId: string };
}> = {
  My: {
    path: 'my',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).MyScreen,
  },
  Order: {
    path: 'orders/:orderId',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).OrderScreen,
  },
};
