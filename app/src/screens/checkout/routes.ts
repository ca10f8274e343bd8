import type { Routes } from '../../shell/route';

export const checkoutRoutes: Routes<{
  Checkout: { orderId: string };
}> = {
  Checkout: {
    path: 'checkout/:orderId',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).CheckoutScreen,
  },
};
