import type { Context } from '../../core/context';
import { heldFor, RESCHEDULED } from './schedule';
import { updateEachPayout } from './updateEach';

/** Holds a suspended seller's unsent payouts, or frees them. One already on its way is left to its transfer, which checks too. */
export const alignPayoutsWithStanding = (ctx: Context, sellerId: string) =>
  updateEachPayout(ctx, sellerId, ['scheduled', 'failed', 'held'], async (payout, tx) => {
    if (!(await tx.find('suspensions', sellerId)))
      return payout.heldFor === 'suspension' ? RESCHEDULED : null;
    const isWaiting =
      payout.state === 'failed' || (payout.state === 'scheduled' && !payout.transferId);
    return isWaiting ? heldFor('suspension') : null;
  });
