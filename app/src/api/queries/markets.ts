import { idOf, MAX_MARKET_PIECES, type Market } from '@danchu/domain';
import { countOf, documentOf, queryOf, resultOf } from '../descriptions';

const FEATURED = ['featured', '==', true] as const;
const ON_SALE = [
  ['listed', '==', true],
  ['state', '==', 'active'],
] as const;

export const marketById = (marketId: string) => documentOf('markets', marketId);

export const featuredMarkets = queryOf('markets', {
  where: [FEATURED],
  orderBy: [['opensAt', 'asc']],
  limit: 6,
});

/** Two, because the first may have ended within the hour. */
export const nextMarketsOf = (sellerId: string) =>
  queryOf('markets', {
    where: [FEATURED, ['sellerId', '==', sellerId]],
    orderBy: [['opensAt', 'asc']],
    limit: 2,
  });

export const marketsOf = (sellerId: string, { asOwner }: { asOwner: boolean }) =>
  queryOf('markets', {
    where: [
      ['sellerId', '==', sellerId],
      ...(asOwner ? [] : [['state', '==', 'announced'] as const]),
    ],
    orderBy: [['opensAt', 'desc']],
    limit: 6,
  });

export const MARKET_PAGE_SIZE = 30;

/** Before a market is announced, only its owner may ask. */
export const piecesIn = ({ id, sellerId, state }: Market) =>
  queryOf('items', {
    where: [
      ['marketId', '==', id],
      state === 'announced' ? ['listed', '==', true] : ['sellerId', '==', sellerId],
    ],
    orderBy: [['listedAt', 'desc']],
    limit: MARKET_PAGE_SIZE,
  });

export const countLeftIn = (marketId: string) =>
  countOf('items', { where: [...ON_SALE, ['marketId', '==', marketId]], limit: MAX_MARKET_PIECES });

export const stillOnSaleBy = (sellerId: string) =>
  queryOf('items', {
    where: [...ON_SALE, ['sellerId', '==', sellerId]],
    orderBy: [['listedAt', 'desc']],
    limit: 8,
  });

export const reminderOf = (userId: string, marketId: string) =>
  documentOf('marketReminders', idOf(userId, marketId));

export const holdWatchOf = (userId: string, itemId: string) =>
  documentOf('holdWatches', idOf(userId, itemId));

export const salesOf = (marketId: string) => resultOf('wardrobes', 'marketSales', { marketId });
