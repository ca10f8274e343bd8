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
    load: async () => (await import('./SellScreen')).SellScreen,
  },
  EditItem: {
    path: 'items/:itemId/edit',
    access: 'member',
    load: async () => (await import('./EditItemScreen')).EditItemScreen,
  },
  Relist: {
    path: 'items/:itemId/relist',
    access: 'member',
    load: async () => (await import('./RelistScreen')).RelistScreen,
  },
  AddMarketPiece: {
    path: 'markets/:marketId/add',
    access: 'influencer',
    load: async () => (await import('./AddMarketPieceScreen')).AddMarketPieceScreen,
  },
  MyListings: {
    path: 'my/listings',
    access: 'member',
    load: async () => (await import('./MyListingsScreen')).MyListingsScreen,
  },
};
