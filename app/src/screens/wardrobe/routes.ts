import type { Routes } from '../../shell/route';

export const wardrobeRoutes: Routes<{
  Wardrobe: { userId: string };
}> = {
  Wardrobe: {
    path: 'wardrobes/:userId',
    access: 'anyone',
    load: async () => (await import('./WardrobeScreen')).WardrobeScreen,
  },
};
