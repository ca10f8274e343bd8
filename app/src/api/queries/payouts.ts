import type { PayoutState } from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

export const payoutFor = (orderId: string) => documentOf('payouts', orderId);

export const bankAccountOf = (userId: string) => documentOf('bankAccounts', userId);

export const payoutsOf = (sellerId: string) =>
  queryOf('payouts', {
    where: [['sellerId', '==', sellerId]],
    orderBy: [['createdAt', 'desc']],
    limit: 20,
  });

export const payoutsIn = (state: PayoutState) =>
  queryOf('payouts', {
    where: [['state', '==', state]],
    orderBy: [['scheduledFor', 'asc']],
    limit: 20,
  });
