import type { Routes } from '../../shell/route';

export const homeRoutes: Routes<{
  Home: undefined;
}> = {
  Home: {
    path: '',
    access: 'anyone',
    load: async () => (await import('./HomeScreen')).HomeScreen,
  },
};
