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
    load: async () => (await import('./SettingsScreen')).SettingsScreen,
  },
  Profile: {
    path: 'settings/profile',
    access: 'member',
    load: async () => (await import('./ProfileScreen')).ProfileScreen,
  },
  Addresses: {
    path: 'settings/addresses',
    access: 'member',
    load: async () => (await import('./AddressesScreen')).AddressesScreen,
  },
  NotificationSettings: {
    path: 'settings/notifications',
    access: 'member',
    load: async () => (await import('./NotificationSettingsScreen')).NotificationSettingsScreen,
  },
  DeleteAccount: {
    path: 'settings/delete',
    access: 'member',
    load: async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen,
  },
};
