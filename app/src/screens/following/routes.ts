import type { Routes } from '../../shell/route';

export const followingRoutes: Routes<{
  Following: undefined;
  Directory: undefined;
}> = {
  Following: {
    path: 'following',
    access: 'anyone',
    load: async () => (await import('./FollowingScreen')).FollowingScreen,
  },
  Directory: {
    path: 'influencers',
    access: 'anyone',
    load: async () => (await import('./DirectoryScreen')).DirectoryScreen,
  },
};
