import { countOf, documentOf, queryOf } from '../descriptions';

export const followerHistoryOf = (sellerId: string) => documentOf('followerHistory', sellerId);

export const mostLikedOf = (sellerId: string) =>
  queryOf('items', {
    where: [
      ['sellerId', '==', sellerId],
      ['likeCount', '>', 0],
    ],
    orderBy: [['likeCount', 'desc']],
    limit: 10,
  });

const toShip = (sellerId: string) =>
  [
    ['sellerId', '==', sellerId],
    ['wasPaid', '==', true],
    ['state', '==', 'paid'],
  ] as const;

export const ordersToShip = (sellerId: string, limit: number) =>
  queryOf('orders', { where: toShip(sellerId), orderBy: [['shipByAt', 'asc']], limit });

export const countToShip = (sellerId: string) => countOf('orders', { where: toShip(sellerId) });
