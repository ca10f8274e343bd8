import { idOf, type Market, type MarketNews, type News } from '@danchu/domain';
import type { Context } from '../../core/context';
import type { Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { defineFanOut } from '../notifications/fanOut';
import { followersOf } from '../wardrobes/followers';

export const newsOf = ({ id, title, opensAt, coverKey }: Market): MarketNews => ({
  marketId: id,
  title,
  opensAt,
  photoKey: coverKey,
});

export const occasionOf = (market: Market) => idOf(market.id, market.revision);

export const waitingFor = ({ db }: Context, marketId: string) => ({
  audience: db.collection('marketReminders').where('marketId', '==', marketId),
  readerField: 'userId' as const,
});

/** Followers hear of a market once, however often it is called off and announced again. */
export const announcementJob = defineFanOut(
  'announceMarket',
  async (ctx, { marketId, nickname }: { marketId: string; nickname: string }) => {
    const market = await ctx.db.find('markets', marketId);
    if (!market?.featured) return null;
    return {
      ...followersOf(ctx, market.sellerId),
      news: { type: 'market_announced', payload: { ...newsOf(market), nickname } },
      subject: marketId,
    };
  },
);

type ChangeOfPlan = News<'market_moved' | 'market_called_off'>;

/** It carries its news, because a market may be dissolved before everyone has heard. */
export const changeOfPlanJob = defineFanOut(
  'tellMarketChange',
  (ctx, change: { news: ChangeOfPlan; subject: string }) => ({
    ...waitingFor(ctx, change.news.payload.marketId),
    ...change,
  }),
);

/** Replaces any earlier change that is still going out. */
export function tellThoseWaiting(tx: Tx, market: Market, type: ChangeOfPlan['type']) {
  const news: ChangeOfPlan = { type, payload: newsOf(market) };
  enqueue(tx, changeOfPlanJob, market.id, { news, subject: occasionOf(market) });
}
