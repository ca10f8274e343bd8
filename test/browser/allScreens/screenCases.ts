import type { RouteName } from '../../../app/src/shell/routes';
import type { Fixture } from './fixture';
import { EVENT_TITLE, HANDLE, LONGEST_ADDRESS, MARKET_TITLE, TITLE } from './longestValues';

export const ROLES = ['buyer', 'seller', 'operator', 'visitor'] as const;
type Role = (typeof ROLES)[number];

export interface ScreenCase {
  route: RouteName;
  params?: Record<string, string>;
  /** Fixture text that proves that the data has loaded. A screen without any waits for its title. */
  expectedText?: string;
  /** A decision queue: the row with `expectedText` opens a detail view, which is checked too. */
  hasDetailView?: boolean;
}

function getBuyerCases(fixture: Fixture): ScreenCase[] {
  const { buyer, seller, itemId, marketId, orderIds, promotionId } = fixture;
  return [
    { route: 'Home', expectedText: TITLE },
    { route: 'Search', expectedText: TITLE },
    { route: 'Item', params: { itemId }, expectedText: seller.nickname },
    { route: 'Liked', expectedText: TITLE },
    { route: 'Wardrobe', params: { userId: seller.id }, expectedText: MARKET_TITLE },
    { route: 'Item', params: { itemId: fixture.marketItemId }, expectedText: MARKET_TITLE },
    { route: 'Market', params: { marketId }, expectedText: seller.nickname },
    { route: 'Following', expectedText: MARKET_TITLE },
    { route: 'Directory', expectedText: HANDLE },
    { route: 'Notifications', expectedText: TITLE },
    { route: 'Checkout', params: { orderId: orderIds.unpaid }, expectedText: EVENT_TITLE },
    { route: 'My', expectedText: TITLE },
    { route: 'Order', params: { orderId: orderIds.shipped }, expectedText: seller.nickname },
    { route: 'ReportProblem', params: { orderId: orderIds.shipped }, expectedText: TITLE },
    { route: 'Dispute', params: { orderId: orderIds.disputed }, expectedText: buyer.nickname },
    { route: 'WriteReview', params: { orderId: orderIds.confirmed }, expectedText: TITLE },
    { route: 'Order', params: { orderId: orderIds.reviewed }, expectedText: buyer.nickname },
    { route: 'ReportFake', params: { orderId: orderIds.confirmed }, expectedText: TITLE },
    { route: 'Events', expectedText: EVENT_TITLE },
    { route: 'Draw', params: { drawId: fixture.openDrawId }, expectedText: EVENT_TITLE },
    { route: 'Promotion', params: { promotionId }, expectedText: EVENT_TITLE },
    { route: 'Coupons', expectedText: EVENT_TITLE },
    { route: 'Verification', expectedText: HANDLE },
    { route: 'Settings', expectedText: buyer.nickname },
    { route: 'Profile' },
    { route: 'Addresses', expectedText: LONGEST_ADDRESS.recipient },
    { route: 'NotificationSettings' },
    { route: 'Blocked', expectedText: fixture.suspendedSeller.nickname },
    { route: 'DeleteAccount' },
  ];
}

function getSellerCases({ itemId, marketId, orderIds }: Fixture): ScreenCase[] {
  return [
    { route: 'Sell' },
    { route: 'MyListings', expectedText: TITLE },
    { route: 'EditItem', params: { itemId } },
    { route: 'Relist', params: { itemId } },
    { route: 'Order', params: { orderId: orderIds.paid }, expectedText: TITLE },
    { route: 'BankAccount' },
    { route: 'Payouts', expectedText: TITLE },
    { route: 'SellerRecord' },
    { route: 'Studio', expectedText: MARKET_TITLE },
    { route: 'Parcels', expectedText: TITLE },
    { route: 'MarketForm' },
    { route: 'Market', params: { marketId }, expectedText: MARKET_TITLE },
    { route: 'AddMarketPiece', params: { marketId } },
  ];
}

function getOperatorCases(fixture: Fixture): ScreenCase[] {
  const { buyer, operator, suspendedSeller, orderIds, reconciliationDay } = fixture;
  return [
    { route: 'Admin' },
    { route: 'AdminDisputes', expectedText: TITLE, hasDetailView: true },
    { route: 'AdminApplications', expectedText: HANDLE, hasDetailView: true },
    { route: 'AdminReports', expectedText: TITLE, hasDetailView: true },
    { route: 'AdminSuspensions', expectedText: suspendedSeller.nickname, hasDetailView: true },
    { route: 'AdminPayouts', expectedText: TITLE },
    { route: 'AdminPromotions', expectedText: EVENT_TITLE },
    { route: 'AdminPromotionForm' },
    { route: 'AdminDraws', expectedText: EVENT_TITLE },
    { route: 'AdminDraw', params: { drawId: fixture.wonDrawId }, expectedText: buyer.nickname },
    { route: 'AdminDrawForm' },
    { route: 'AdminPrizes', expectedText: EVENT_TITLE },
    { route: 'AdminHolidays' },
    { route: 'AdminHolidayImport' },
    { route: 'AdminJobs', expectedText: '120' },
    { route: 'Order', params: { orderId: orderIds.paid }, expectedText: TITLE },
    { route: 'AdminLog', expectedText: operator.nickname },
    { route: 'AdminReconciliations', expectedText: '12,345' },
    {
      route: 'AdminReconciliation',
      params: { day: reconciliationDay },
      expectedText: '50,050,000',
    },
  ];
}

export const getScreenCases = (fixture: Fixture): Record<Role, ScreenCase[]> => ({
  buyer: getBuyerCases(fixture),
  seller: getSellerCases(fixture),
  operator: getOperatorCases(fixture),
  visitor: [{ route: 'SignIn' }, { route: 'My' }],
});
