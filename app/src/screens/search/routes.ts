import type { Routes } from '../../shell/route';
import type { SearchParams } from './params';

export const searchRoutes: Routes<{
  Search: SearchParams;
}> = {
  Search: {
    path: 'search',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).SearchScreen,
  },
};
