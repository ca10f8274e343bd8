import type { marketActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { exportParcels } from '../services/markets/exportParcels';
import {
  announceMarket,
  callOffMarket,
  dissolveMarket,
  saveMarket,
} from '../services/markets/lifecycle';
import { setMarketReminder } from '../services/markets/reminders';
import { marketSales } from '../services/markets/sales';
import { watchHold } from '../services/markets/watchers';

export const marketRoutes: Routes<'wardrobes', keyof typeof marketActions> = {
  saveMarket,
  announceMarket,
  callOffMarket,
  dissolveMarket,
  setMarketReminder,
  watchHold,
  marketSales,
  exportParcels,
};
