import { Refusal } from '@danchu/domain';
import { createPromotion } from '../../support/promotions';
import { Shop } from '../../support/shop';

class Crash extends Error {}

/** What the test knows without asking the product: what it asked for, and what it was told. */
export const emptyModel = () => ({
  items: [],
  /** By id: `{ buyer, seller, item }`, and `promised` once a call has said where the money goes. */
  orders: new Map(),
  payPages: [],
});

/**
 * A shop whose server can die beside a gateway call. From then until the step ends, the gateway and
 * the clock both throw. Every transaction and job asks the time first, so nothing more gets written.
 */
export async function openWorld() {
  // These two crashes can duplicate a payment, so every run includes them, whatever the seed.
  const planned = new Set(['after refund', 'after transfer']);
  let isDead = false;
  function live(call?: string, side?: string) {
    if (planned.delete(`${side} ${call}`)) {
      isDead = true;
      world.crashes.add(`${side} ${call}`);
      // The gateway's idempotency key can expire before another worker takes over the job.
      shop.gateway.faults.add('key_forgotten');
    }
    if (isDead) throw new Crash('The server crashed');
  }

  const mortalGateway = new Proxy(
    {},
    {
      get: (_target, call: string) =>
        call === 'readWebhook'
          ? shop.gateway.readWebhook
          : async (request) => {
              live(call, 'before');
              const answer = await shop.gateway[call](request);
              live(call, 'after');
              return answer;
            },
    },
  );
  const mortalClock = {
    now() {
      live();
      return shop.clock.now();
    },
  };
  const shop = new Shop({ gateway: mortalGateway, clock: mortalClock });

  /** Refusals and crashes are part of life. Any other error is a fault. */
  async function attempt(work: Promise<unknown>) {
    try {
      return { result: await work };
    } catch (error) {
      if (error instanceof Refusal || error instanceof Crash) return null;
      throw error;
    }
  }

  const world = {
    shop,
    attempt,
    crashes: new Set<string>(),
    planCrash: (call: string, side: string) => planned.add(`${side} ${call}`),
    restart: () => (isDead = false),
    spare: () => planned.clear(),
    operator: await shop.operator(),
    sellers: [await shop.member({ bank: true }), await shop.member({ bank: true })],
    buyers: await shop.members(3),
    couponsOf: new Map(),
  };

  await createPromotion(shop, { kind: 'payout_bonus', value: 2, valueType: 'percent' });
  const promotionIds = [
    await createPromotion(shop, { value: 5_000 }),
    await createPromotion(shop, { value: 20, valueType: 'percent' }),
  ];
  for (const buyer of world.buyers) {
    const claims = await Promise.all(
      promotionIds.map((promotionId) => buyer.call('events', 'claimCoupon', { promotionId })),
    );
    world.couponsOf.set(
      buyer,
      claims.map(({ couponId }) => couponId),
    );
  }
  return world;
}
