import type { Routes } from '../../shell/route';

export const payoutsRoutes: Routes<{
  Payouts: undefined;
  BankAccount: undefined;
  AdminPayouts: undefined;
}> = {
  Payouts: {
    path: 'payouts',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).PayoutsScreen,
  },
  BankAccount: {
    path: 'payouts/account',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).BankAccountScreen,
  },
  AdminPayouts: {
    path: 'admin/payouts',
    access: 'operator',
    load: async () => (await import('../../shell/deferredCode')).AdminPayoutsScreen,
  },
};
