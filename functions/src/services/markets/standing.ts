import { before, MARKET_LENGTH } from '@danchu/domain';
import { ignoring, isMissing } from '../../core/errors';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type JobKind, type Sweep } from '../../workers/jobs';

export const marketStandingJob: JobKind<{ sellerId: string }> = {
  name: 'marketStanding',
  lane: 'bulk',
  run: (ctx, { sellerId }) =>
    transact(ctx, async (tx) => {
      const [seller, suspension, markets] = await Promise.all([
        tx.find('users', sellerId),
        tx.find('suspensions', sellerId),
        tx.list(
          tx.db
            .collection('markets')
            .where('sellerId', '==', sellerId)
            .where('state', '==', 'announced')
            .where('opensAt', '>', before(tx.now, MARKET_LENGTH))
            .orderBy('opensAt', 'desc'),
        ),
      ]);
      const featured = seller?.role === 'influencer' && !suspension;
      for (const { id } of markets) tx.update('markets', id, { featured });
    }),
};

/** Takes a seller's live and coming markets off Home, or puts them back, once their standing has changed. */
export function realignMarkets(tx: Tx, sellerId: string): void {
  enqueue(tx, marketStandingJob, sellerId, { sellerId });
}

/** Keeps Home's query short. The app goes by the time, so it does not matter how late this runs. */
export const pastMarketSweep: Sweep = {
  due: ({ db, clock }) =>
    db
      .collection('markets')
      .where('featured', '==', true)
      .where('opensAt', '<=', before(clock.now(), MARKET_LENGTH))
      .orderBy('opensAt'),
  job: {
    name: 'retireMarket',
    lane: 'bulk',
    async run({ db }, { id }) {
      await db.doc('markets', id).update({ featured: false }).catch(ignoring(isMissing));
    },
  },
};
