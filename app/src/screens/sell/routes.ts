import type { Routes } from '../../shell/route';

export const sellRoutes: Routes<{
  Sell: undefined;
  EditItem: { itemId: string };
  Relist: { itemId: string };
  AddMarketPiece: { marketId: string };
  MyListings: undefined;
}> = {
  Sell: {
    path: 'sell',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).SellScreen,
  },
  EditItem: {
    path: 'items/:itemId/edit',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).EditItemScreen,
  },
  Relist: {
    path: 'items/:itemId/relist',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).RelistScreen,
  },
  AddMarketPiece: {
    path: 'markets/:marketId/add',
    access: 'influencer',
    load: async () => (await import('../../shell/deferredCode')).AddMarketPieceScreen,
  },
  MyListings: {
    path: 'my/listings',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).MyListingsScreen,
  },
};
