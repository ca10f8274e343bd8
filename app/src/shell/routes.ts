import { accountRoutes } from '../screens/account/routes';
import { adminRoutes } from '../screens/admin/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { disputesRoutes } from '../screens/disputes/routes';
import { eventsRoutes } from '../screens/events/routes';
import { followingRoutes } from '../screens/following/routes';
import { homeRoutes } from '../screens/home/routes';
import { itemRoutes } from '../screens/item/routes';
import { marketsRoutes } from '../screens/markets/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { payoutsRoutes } from '../screens/payouts/routes';
import { promotionsRoutes } from '../screens/promotions/routes';
import { searchRoutes } from '../screens/search/routes';
import { sellRoutes } from '../screens/sell/routes';
import { signInRoutes } from '../screens/signIn/routes';
import { studioRoutes } from '../screens/studio/routes';
import { trustRoutes } from '../screens/trust/routes';
import { wardrobeRoutes } from '../screens/wardrobe/routes';

/** The most used come first, since their code is fetched in this order. */
export const routes = {
  ...homeRoutes,
  ...itemRoutes,
  ...searchRoutes,
  ...sellRoutes,
  ...followingRoutes,
  ...ordersRoutes,
  ...wardrobeRoutes,
  ...marketsRoutes,
  ...notificationsRoutes,
  ...signInRoutes,
  ...checkoutRoutes,
  ...disputesRoutes,
  ...payoutsRoutes,
  ...accountRoutes,
  ...trustRoutes,
  ...eventsRoutes,
  ...promotionsRoutes,
  ...studioRoutes,
  ...moderationRoutes,
  ...adminRoutes,
};

export type RouteName = keyof typeof routes;
export type RouteParams<Name extends RouteName> = NonNullable<(typeof routes)[Name]['params']>[0];

export const ROUTE_NAMES = Object.keys(routes) as RouteName[];

export const TAB_NAMES = ['Home', 'Search', 'Sell', 'Following', 'My'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const isTab = (name: string | undefined): name is TabName =>
  TAB_NAMES.some((tab) => tab === name);

export const PUSHED_NAMES = ROUTE_NAMES.filter((name) => !isTab(name));
