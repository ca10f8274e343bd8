import type { Routes } from '../../shell/route';

export const eventsRoutes: Routes<{
  Events: undefined;
  Draw: { drawId: string };
}> = {
  Events: {
    path: 'events',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).EventsScreen,
  },
  Draw: {
    path: 'events/:drawId',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).DrawScreen,
  },
};
