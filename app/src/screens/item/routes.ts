import type { Routes } from '../../shell/route';

export const itemRoutes: Routes<{
  Item: { itemId: string };
  Liked: undefined;
}> = {
  Item: {
    path: 'items/:itemId',
    access: 'anyone',
    load: async () => (await import('./ItemScreen')).ItemScreen,
  },
  Liked: {
    path: 'my/likes',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).LikedScreen,
  },
};
