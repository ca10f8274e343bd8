import { MAX_ADDRESSES } from '@danchu/domain';
import { queryOf } from '../descriptions';

export const addressesOf = (userId: string) =>
  queryOf('addresses', { where: [['userId', '==', userId]], limit: MAX_ADDRESSES });

/** One more than a tab's badge can show. */
export const ordersWaitingOn = (userId: string) =>
  queryOf('orders', { where: [['waitsOn', '==', userId]], limit: 100 });
