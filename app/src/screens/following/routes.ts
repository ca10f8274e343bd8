import type { Routes } from '../../shell/route';

export const followingRoutes: Routes<{
  Following: undefined;
  Directory: undefined;
}> = {
  Following: {
    path: 'following',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).FollowingScreen,
  },
  Directory: {
    path: 'influencers',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).DirectoryScreen,
  },
};
