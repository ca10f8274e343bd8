import type { Routes } from '../../shell/route';

export const marketsRoutes: Routes<{
  Market: { marketId: string };
  MarketForm: { marketId?: string };
}> = {
  Market: {
    path: 'markets/:marketId',
    access: 'anyone',
    load: async () => (await import('./MarketScreen')).MarketScreen,
  },
  MarketForm: {
    path: 'studio/market',
    access: 'influencer',
    load: async () => (await import('../../shell/deferredCode')).MarketFormScreen,
  },
};
