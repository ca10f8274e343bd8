import type { Routes } from '../../shell/route';

export const accountRoutes: Routes<{
  Settings: undefined;
  Profile: undefined;
  Addresses: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
}> = {
  Settings: {
    path: 'settings',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).SettingsScreen,
  },
  Profile: {
    path: 'settings/profile',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).ProfileScreen,
  },
  Addresses: {
    path: 'settings/addresses',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).AddressesScreen,
  },
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).NotificationSettingsScreen,
  },
  DeleteAccount: {
    path: 'settings/delete',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).DeleteAccountScreen,
  },
};
