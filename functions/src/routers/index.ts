import type { Routers } from '../core/dispatch';
import { accountRoutes } from './accounts';
import { drawAdminRoutes, drawRoutes } from './draws';
import { holidayAdminRoutes } from './holidays';
import { itemRoutes } from './items';
import { marketRoutes } from './markets';
import { bankRoutes, moneyAdminRoutes } from './money';
import { operationAdminRoutes } from './operations';
import { disputeAdminRoutes, orderRoutes } from './orders';
import { promotionAdminRoutes, promotionRoutes } from './promotions';
import { searchRoutes } from './search';
import { trustAdminRoutes, trustRoutes } from './trust';
import { wardrobeRoutes } from './wardrobes';

export const routers: Routers = {
  account: { ...accountRoutes, ...bankRoutes },
  items: { ...itemRoutes, ...searchRoutes },
  orders: orderRoutes,
  wardrobes: { ...wardrobeRoutes, ...marketRoutes, ...trustRoutes },
  events: { ...promotionRoutes, ...drawRoutes },
  admin: {
    ...disputeAdminRoutes,
    ...drawAdminRoutes,
    ...holidayAdminRoutes,
    ...moneyAdminRoutes,
    ...operationAdminRoutes,
    ...promotionAdminRoutes,
    ...trustAdminRoutes,
  },
};
