import {
  ESCROW_STATES,
  fakeReportId,
  type InfluencerApplication,
  type Order,
  type Suspension,
} from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

const PAGE = 20;

export const sellerById = (sellerId: string) => documentOf('users', sellerId);

export const latestStandingChanges = queryOf('users', {
  orderBy: [['record.standingChangedAt', 'desc']],
  limit: 3,
});

export const reviewById = (orderId: string) => documentOf('reviews', orderId);

export const reviewsOf = (sellerId: string) =>
  queryOf('reviews', {
    where: [
      ['sellerId', '==', sellerId],
      ['listed', '==', true],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE,
  });

export const fakeReportOn = (order: Order) => documentOf('reports', fakeReportId(order));

export const suspensionOf = (sellerId: string) => documentOf('suspensions', sellerId);

export const applicationOf = (userId: string) =>
  queryOf('influencerApplications', { where: [['userId', '==', userId]], limit: 1 });

export const applicationsIn = (state: InfluencerApplication['state']) =>
  queryOf('influencerApplications', {
    where: [['state', '==', state]],
    orderBy: [['createdAt', 'asc']],
    limit: PAGE,
  });

export const approvalsOfHandle = (handle: string) =>
  queryOf('influencerApplications', {
    where: [
      ['state', '==', 'approved'],
      ['socialHandle', '==', handle],
    ],
    limit: PAGE,
  });

export const openCases = queryOf('reportCases', {
  where: [['state', '==', 'open']],
  orderBy: [['openedAt', 'asc']],
  limit: PAGE,
});

export const reportsIn = (caseId: string) =>
  queryOf('reports', {
    where: [['caseId', '==', caseId]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE,
  });

export const suspensionsIn = (state: Suspension['state']) =>
  queryOf('suspensions', {
    where: [['state', '==', state]],
    orderBy: [['createdAt', 'asc']],
    limit: PAGE,
  });

export const ordersById = (ids: string[]) =>
  queryOf('orders', { where: [['id', 'in', ids]], limit: PAGE });

export const salesInEscrow = (sellerId: string) =>
  queryOf('orders', {
    where: [
      ['sellerId', '==', sellerId],
      ['state', 'in', ESCROW_STATES],
    ],
    limit: PAGE,
  });
