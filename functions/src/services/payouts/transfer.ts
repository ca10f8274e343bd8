import { after, ledgerLines, transferOf, type Payout } from '@danchu/domain';
import { gatewayOf, type Context } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';
import type { Outcome } from '../../integrations/paymentGateway';
import type { JobKind } from '../../workers/jobs';
import { notify } from '../notifications/notify';
import { book } from '../payments/ledger';
import { PENDING_PAUSE } from '../payments/refund';
import { heldFor } from './schedule';

export function tellSeller(
  tx: Tx,
  payout: Payout,
  type: 'payout_sent' | 'payout_failed' | 'payout_needs_account',
  occasion: string,
) {
  const { orderId, title, sellerId } = payout;
  notify(tx, sellerId, { type, payload: { orderId, title, amount: transferOf(payout) } }, occasion);
}

/** Sends a transfer that the gateway has not seen, or holds the payout if its seller is suspended by now. */
async function send(ctx: Context, payout: Payout, id: string): Promise<Outcome | null> {
  const account = await transact(ctx, async (tx) => {
    if (!(await tx.find('suspensions', payout.sellerId)))
      return tx.get('bankTokens', payout.sellerId);
    tx.update('payouts', payout.id, heldFor('suspension'));
    return null;
  });
  return (
    account &&
    gatewayOf(ctx).transfer({
      id,
      orderId: payout.orderId,
      amount: transferOf(payout),
      accountToken: account.token,
    })
  );
}

function recordOutcome(tx: Tx, payout: Payout, transferId: string, outcome: Outcome) {
  if (outcome.state === 'failed') {
    tx.update('payouts', payout.id, {
      state: 'failed',
      failure: outcome.message,
      transferId: null,
    });
    return tellSeller(tx, payout, 'payout_failed', transferId);
  }
  tx.update('payouts', payout.id, { state: 'sent', failure: null, sentAt: tx.now });
  book(tx, {
    kind: 'transfer',
    reference: transferId,
    orderId: payout.orderId,
    lines: ledgerLines.transfer(transferOf(payout)),
  });
  tellSeller(tx, payout, 'payout_sent', transferId);
}

export const transferJob: JobKind<{ payoutId: string; transferId: string }> = {
  name: 'transfer',
  lane: 'money',
  async run(ctx, { payoutId, transferId }) {
    const isOnItsWay = (payout?: Payout): payout is Payout =>
      payout?.state === 'scheduled' && payout.transferId === transferId;
    const stored = await ctx.db.find('payouts', payoutId);
    if (!isOnItsWay(stored)) return;

    // Gateways forget idempotency keys, so ask before sending.
    const outcome =
      (await gatewayOf(ctx).findTransfer(transferId)) ?? (await send(ctx, stored, transferId));
    if (!outcome) return;
    if (outcome.state === 'pending') return { againAt: after(ctx.clock.now(), PENDING_PAUSE) };

    return transact(ctx, async (tx) => {
      const payout = await tx.find('payouts', payoutId);
      if (isOnItsWay(payout)) recordOutcome(tx, payout, transferId, outcome);
    });
  },
};
