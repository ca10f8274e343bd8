import * as v from 'valibot';
import { action, noInput, returns } from '../calls/action';
import {
  idField,
  lineField,
  mediaKeyField,
  newIdField,
  paragraphsField,
  timeField,
} from '../fields';
import type { ItemState } from '../items';

export type MarketRefusal =
  | 'market_full' // {max}
  | 'market_empty'
  | 'market_time_passed'
  | 'market_too_far_ahead' // {days}
  | 'market_already_open'
  | 'market_over'
  | 'market_not_announced'
  | 'market_still_announced';

export const MAX_MARKET_TITLE = 40;
export const MAX_MARKET_NOTE = 500;
export const MAX_MARKET_DAYS_AHEAD = 60;

/** Orders that were paid and not refunded. */
export interface MarketSales {
  sold: number;
  /** Their item prices, before Danchu's fee. */
  revenue: number;
}

const onMarket = v.object({ marketId: idField });
const tapLimit = { calls: 300, minutes: 10 };

// Winding a market up needs no badge, so that a revoked influencer can get their pieces back.
export const marketActions = {
  /** Makes a draft or edits a market. A new time moves it. */
  saveMarket: action({
    access: 'influencer',
    rateLimit: { calls: 60, minutes: 60 },
    input: v.object({
      id: newIdField,
      title: lineField({ max: MAX_MARKET_TITLE }),
      note: v.nullish(paragraphsField({ min: 0, max: MAX_MARKET_NOTE }), ''),
      coverKey: v.nullish(mediaKeyField, null),
      opensAt: timeField,
    }),
  }),
  announceMarket: action({
    access: 'influencer',
    rateLimit: { calls: 20, minutes: 60 },
    input: onMarket,
  }),
  /** Hides its pieces, until it is announced again or dissolved. */
  callOffMarket: action({ access: 'member', input: onMarket }),
  /** Deletes a market that is not announced, and puts its pieces on sale in the wardrobe. */
  dissolveMarket: action({ access: 'member', input: onMarket }),
  setMarketReminder: action({
    access: 'member',
    rateLimit: tapLimit,
    input: v.object({ marketId: idField, enabled: v.boolean() }),
  }),
  /** Answers with the item's state, which may have changed since the caller missed it. */
  watchHold: action({
    access: 'member',
    rateLimit: tapLimit,
    input: v.object({ itemId: idField }),
    result: returns<{ state: ItemState }>(),
  }),
  marketSales: action({ access: 'member', input: onMarket, result: returns<MarketSales>() }),
  exportParcels: action({
    access: 'member',
    rateLimit: { calls: 60, minutes: 60 },
    input: noInput,
    result: returns<{ fileName: string; csv: string }>(),
  }),
};
