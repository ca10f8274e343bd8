import type { Payout, PayoutState } from '@danchu/domain';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';

/** Looks at each of a seller's payouts in these states afresh, in a transaction of its own. */
export async function updateEachPayout(
  ctx: Context,
  sellerId: string,
  states: PayoutState[],
  changeFor: (payout: Payout, tx: Tx) => Promise<Partial<Payout> | null> | Partial<Payout> | null,
) {
  const payouts = ctx.db
    .collection('payouts')
    .where('sellerId', '==', sellerId)
    .where('state', 'in', states)
    .select();
  const update = ({ id }: { id: string }) =>
    transact(ctx, async (tx) => {
      const payout = await tx.find('payouts', id);
      const change = payout && (await changeFor(payout, tx));
      if (change) tx.update('payouts', id, change);
    });
  for await (const page of ctx.db.pages(payouts)) await pMap(page, update, { concurrency: 10 });
}
