import type { Routes } from '../../shell/route';

export const studioRoutes: Routes<{
  Studio: undefined;
  Parcels: undefined;
}> = {
  Studio: {
    path: 'studio',
    access: 'influencer',
    load: async () => (await import('../../shell/deferredCode')).StudioScreen,
  },
  Parcels: {
    path: 'studio/parcels',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).ParcelsScreen,
  },
};
