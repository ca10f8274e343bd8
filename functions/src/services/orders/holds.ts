import {
  after,
  before,
  DAY,
  HOUR,
  MINUTE,
  Refusal,
  type Holds,
  type Purchase,
} from '@danchu/domain';
import type { Tx } from '../../core/transaction';

const MAX_OPEN_HOLDS = 3;
const ABANDONED_HOLDS_BEFORE_PAUSE = 5;
const PAUSE = HOUR;

export const readHolds = async (source: Pick<Tx, 'find'>, buyerId: string): Promise<Holds> =>
  (await source.find('holds', buyerId)) ?? { open: [], abandoned: [] };

/** Keeps one buyer from shutting others out of a market by holding pieces they never pay for. */
export function checkRoomForHold({ open, abandoned }: Holds, itemId: string, now: Date) {
  if (open.filter((hold) => hold.itemId !== itemId).length >= MAX_OPEN_HOLDS) {
    throw new Refusal('too_many_holds', { max: MAX_OPEN_HOLDS });
  }
  const latest = abandoned.at(-1);
  if (!latest || abandoned.length < ABANDONED_HOLDS_BEFORE_PAUSE) return;
  const rest = after(latest.endedAt, PAUSE).getTime() - now.getTime();
  if (rest > 0) throw new Refusal('buying_paused', { minutes: Math.ceil(rest / MINUTE) });
}

export async function endHold(tx: Tx, order: Purchase, endedAt: Date) {
  const holds = await readHolds(tx, order.buyerId);
  const open = holds.open.filter((hold) => hold.orderId !== order.id);
  const neverTriedToPay =
    !order.wasPaid && order.paymentId === null && order.timeline.at(-1)?.event !== 'withdraw_item';
  const abandoned = neverTriedToPay
    ? [...holds.abandoned.filter((hold) => hold.endedAt > before(endedAt, DAY)), { endedAt }].sort(
        (a, b) => a.endedAt.getTime() - b.endedAt.getTime(),
      )
    : holds.abandoned;
  tx.set('holds', order.buyerId, { open, abandoned });
}
