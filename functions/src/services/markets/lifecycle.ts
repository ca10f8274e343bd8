import {
  addHideReason,
  after,
  DAY,
  hasMarketOpened,
  MAX_MARKET_DAYS_AHEAD,
  outOfDraft,
  Refusal,
  type Market,
} from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { releasePhotos } from '../photos/removal';
import { requireGoodStanding } from '../trust/standing';
import { announcementJob, tellThoseWaiting } from './news';
import { requireOwnMarket } from './ownership';
import { changePieces, resetListedAt } from './pieces';
import { scheduleReminder } from './reminders';

function requireTimeAhead(opensAt: Date, now: Date) {
  if (opensAt <= now) throw new Refusal('market_time_passed');
  if (opensAt > after(now, MAX_MARKET_DAYS_AHEAD * DAY))
    throw new Refusal('market_too_far_ahead', { days: MAX_MARKET_DAYS_AHEAD });
}

function reviseMarket(tx: Tx, market: Market, change: Partial<Market>): Market {
  const fields = { ...change, revision: market.revision + 1 };
  tx.update('markets', market.id, fields);
  return { ...market, ...fields };
}

async function moveMarket(tx: Tx, market: Market, opensAt: Date) {
  if (hasMarketOpened(market, tx.now)) throw new Refusal('market_already_open');
  requireTimeAhead(opensAt, tx.now);
  const moved = reviseMarket(tx, market, { opensAt });
  await changePieces(tx, market, () => ({ opensAt }));
  if (moved.state !== 'announced') return;
  tellThoseWaiting(tx, moved, 'market_moved');
  scheduleReminder(tx, moved);
}

export const saveMarket: Handler<'wardrobes', 'saveMarket'> = (ctx, seller, input) =>
  transact(ctx, async (tx) => {
    const { id, opensAt, ...details } = input;
    requireOwnPhotos(seller, [details.coverKey]);
    await requireGoodStanding(tx, seller.id);

    const stored = await tx.find('markets', id);
    if (!stored) {
      requireTimeAhead(opensAt, tx.now);
      return tx.create('markets', id, {
        ...input,
        sellerId: seller.id,
        itemIds: [],
        state: 'draft',
        featured: false,
        revision: 0,
        createdAt: tx.now,
      });
    }
    const market = { ...requireOwnMarket(seller, stored), ...details };
    tx.update('markets', id, details);
    releasePhotos(tx, [stored.coverKey], [market.coverKey]);
    if (opensAt.getTime() !== market.opensAt.getTime()) await moveMarket(tx, market, opensAt);
  });

export const announceMarket: Handler<'wardrobes', 'announceMarket'> = async (
  ctx,
  seller,
  { marketId },
) => {
  await resetListedAt(ctx, seller, marketId);
  await transact(ctx, async (tx) => {
    const market = requireOwnMarket(seller, await tx.find('markets', marketId));
    if (market.state === 'announced') return;
    await requireGoodStanding(tx, seller.id);
    if (market.itemIds.length === 0) throw new Refusal('market_empty');
    requireTimeAhead(market.opensAt, tx.now);

    const announced = reviseMarket(tx, market, { state: 'announced', featured: true });
    await changePieces(tx, market, outOfDraft);
    enqueue(tx, announcementJob, marketId, { marketId, nickname: seller.nickname });
    if (market.state === 'called_off') tellThoseWaiting(tx, announced, 'market_moved');
    scheduleReminder(tx, announced);
  });
};

export const callOffMarket: Handler<'wardrobes', 'callOffMarket'> = (ctx, seller, { marketId }) =>
  transact(ctx, async (tx) => {
    const market = requireOwnMarket(seller, await tx.find('markets', marketId));
    if (market.state === 'called_off') return;
    if (market.state === 'draft') throw new Refusal('market_not_announced');
    if (hasMarketOpened(market, tx.now)) throw new Refusal('market_already_open');

    const calledOff = reviseMarket(tx, market, { state: 'called_off', featured: false });
    await changePieces(tx, market, (piece) => addHideReason(piece, 'market_draft'));
    tellThoseWaiting(tx, calledOff, 'market_called_off');
  });

export const dissolveMarket: Handler<'wardrobes', 'dissolveMarket'> = async (
  ctx,
  seller,
  { marketId },
) => {
  await resetListedAt(ctx, seller, marketId);
  await transact(ctx, async (tx) => {
    const stored = await tx.find('markets', marketId);
    if (!stored) return;
    const market = requireOwnMarket(seller, stored);
    if (market.state === 'announced') throw new Refusal('market_still_announced');
    await requireGoodStanding(tx, seller.id);

    await changePieces(tx, market, (piece) => ({
      ...outOfDraft(piece),
      marketId: null,
      opensAt: null,
    }));
    tx.delete('markets', marketId);
    releasePhotos(tx, [market.coverKey]);
  });
};
