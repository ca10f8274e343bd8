import {
  before,
  hasMarketOpened,
  idOf,
  MARKET_REMINDER_LEAD,
  marketPhase,
  Refusal,
  type Market,
  type News,
} from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { defineFanOut } from '../notifications/fanOut';
import { notifyOnce } from '../notifications/notify';
import { newsOf, occasionOf, waitingFor } from './news';

const reminderTimeOf = (market: Market) => before(market.opensAt, MARKET_REMINDER_LEAD);

const isReminderDue = (market: Market, now: Date) =>
  market.featured && now >= reminderTimeOf(market) && marketPhase(market, now) !== 'past';

const reminderOf = (market: Market): News => ({ type: 'market_reminder', payload: newsOf(market) });

export const reminderJob = defineFanOut(
  'remindOfMarket',
  async (ctx, { marketId }: { marketId: string }) => {
    const market = await ctx.db.find('markets', marketId);
    if (!market || !isReminderDue(market, ctx.clock.now())) return null;
    return { ...waitingFor(ctx, marketId), news: reminderOf(market), subject: occasionOf(market) };
  },
);

/** Replaces the reminder for any earlier opening time. */
export function scheduleReminder(tx: Tx, market: Market) {
  enqueue(tx, reminderJob, market.id, { marketId: market.id }, reminderTimeOf(market));
}

export const setMarketReminder: Handler<'wardrobes', 'setMarketReminder'> = (
  ctx,
  { id: userId },
  { marketId, enabled },
) =>
  transact(ctx, async (tx) => {
    const id = idOf(userId, marketId);
    if (!enabled) return tx.delete('marketReminders', id);
    if (await tx.find('marketReminders', id)) return;

    // Read without a lock, so that a crowd's taps never hold up the owner.
    const market = await ctx.db.find('markets', marketId);
    if (!market || market.state === 'draft') throw new Refusal('not_found');
    if (market.state === 'called_off') throw new Refusal('market_not_announced');
    if (hasMarketOpened(market, tx.now)) throw new Refusal('market_already_open');
    tx.create('marketReminders', id, { id, userId, marketId, createdAt: tx.now });

    // In the last minutes the job may have come and gone.
    if (!isReminderDue(market, tx.now)) return;
    await notifyOnce(tx, userId, reminderOf(market), occasionOf(market));
  });
