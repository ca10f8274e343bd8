import { documentOf, queryOf } from '../descriptions';

const NEWEST = { orderBy: [['createdAt', 'desc']], limit: 20 } as const;

export const orderById = (id: string) => documentOf('orders', id);

export const purchasesOf = (buyerId: string) =>
  queryOf('orders', { where: [['buyerId', '==', buyerId]], ...NEWEST });

export const salesOf = (sellerId: string) =>
  queryOf('orders', {
    where: [
      ['sellerId', '==', sellerId],
      ['wasPaid', '==', true],
    ],
    ...NEWEST,
  });

export const surplusPayments = (buyerId: string, orderId: string) =>
  queryOf('payments', {
    where: [
      ['buyerId', '==', buyerId],
      ['orderId', '==', orderId],
      ['state', '==', 'surplus'],
    ],
    limit: 20,
  });

export const disputeAbout = (orderId: string) => documentOf('disputes', orderId);

export const openDisputes = queryOf('disputes', {
  where: [['state', '==', 'open']],
  orderBy: [['createdAt', 'asc']],
  limit: 20,
});
