import { DAY, HOUR } from '@danchu/domain';
import { expect } from 'vitest';
import { balances } from '../../support/books';

const IN_ESCROW = ['paid', 'shipped', 'delivered', 'disputed'];
const sum = (list, amountOf) => list.reduce((total, one) => total + amountOf(one), 0);
const moved = (movements, orderId?) =>
  sum(
    movements.filter((one) => !orderId || one.orderId === orderId),
    ({ amount }) => amount,
  );
const feeOn = (price) => Math.floor(price / 200) * 10;
const hasNoRepeats = (list) => new Set(list).size === list.length;

/** Ends all faults, and gives retries the time that they need. Orders may still be open. */
export async function letThingsSettle(world) {
  const { shop } = world;
  world.spare();
  shop.gateway.faults.clear();
  shop.gateway.finishPending();
  await shop.gateway.releaseLateWebhooks();
  await shop.pass(HOUR);
  await shop.pass(DAY);
}

/** The operator clears their desk, and time does the rest. */
export async function closeShop(world) {
  const { shop, operator } = world;
  const reason = '확인했어요.';
  for (const { id: orderId } of await shop.all('disputes', { state: 'open' })) {
    await operator.call('admin', 'resolveDispute', { orderId, outcome: 'release', reason });
  }
  for (const { id: sellerId } of await shop.all('suspensions')) {
    await operator.call('admin', 'decideSuspension', { sellerId, outcome: 'reinstate', reason });
  }
  for (const { orderId } of await shop.all('payouts', { state: 'failed' })) {
    await operator.call('admin', 'retryPayout', { orderId });
  }
  // The longest deadline, and then past the longest run of holidays.
  for (const days of [7, 2, 2, 3]) await shop.pass(days * DAY);
}

export async function checkMoney(model, { shop }) {
  const { charges, refunds, transfers } = shop.gateway.books();
  const [orders, payouts] = await Promise.all([shop.all('orders'), shop.all('payouts')]);
  const bonusOf = ({ id }) => payouts.find((payout) => payout.id === id)?.bonus ?? 0;
  const listed = ({ id }) => model.orders.get(id).item;
  const full = (order) => listed(order).price + listed(order).shippingFee;
  const owedToSeller = (order) => full(order) - feeOn(listed(order).price) + bonusOf(order);

  const confirmed = orders.filter(({ state }) => state === 'confirmed');
  const open = orders.filter(({ state }) => IN_ESCROW.includes(state));
  const kept = [...confirmed, ...open];
  const unsent = confirmed.filter(
    ({ id }) => payouts.find((payout) => payout.id === id).state !== 'sent',
  );

  for (const order of orders) {
    const story = `order ${order.id}: ${order.timeline.map(({ event }) => event)}`;
    const isPaidOut = confirmed.includes(order) && !unsent.includes(order);
    expect(
      {
        fromBuyer: moved(charges, order.id) - moved(refunds, order.id),
        toSeller: moved(transfers, order.id),
      },
      story,
    ).toEqual({
      fromBuyer: kept.includes(order) ? full(order) - order.discount : 0,
      toSeller: isPaidOut ? owedToSeller(order) : 0,
    });
    const { promised } = model.orders.get(order.id);
    if (promised)
      expect(order.state, story).toMatch(
        promised === 'seller' ? /confirmed/ : /cancelled|refunded/,
      );
  }

  const funded = sum(kept, ({ discount }) => discount) + sum(confirmed, bonusOf);
  const fees = sum(confirmed, (order) => feeOn(listed(order).price));
  const held = sum(open, full) + sum(unsent, owedToSeller);
  expect(moved(charges) + funded, 'money in and money out').toBe(
    moved(refunds) + moved(transfers) + fees + held,
  );
  expect((await balances(shop)).gateway ?? 0, 'cash in the ledger').toBe(
    moved(charges) - moved(refunds) - moved(transfers),
  );

  const live = [...kept, ...orders.filter(({ state }) => state === 'pending_payment')];
  expect(
    live.map(({ itemId }) => itemId),
    'items with a live order',
  ).toSatisfy(hasNoRepeats);
  expect(
    kept.flatMap(({ couponId }) => couponId ?? []),
    'coupons spent',
  ).toSatisfy(hasNoRepeats);
}

export async function checkNothingIsStuck({ shop }) {
  const left = async (name, isStuck) => (await shop.all(name)).filter(isStuck);
  expect(
    [
      ...(await left(
        'orders',
        ({ state, refund }) =>
          !['confirmed', 'refunded', 'cancelled'].includes(state) || refund === 'pending',
      )),
      ...(await left('payments', ({ refund }) => refund === 'pending')),
      ...(await left('payouts', ({ state }) => state !== 'sent' && state !== 'void')),
      ...(await left('items', ({ liveOrder }) => liveOrder?.holdEndsAt)),
      ...(await left('coupons', ({ lockedOrderId }) => lockedOrderId)),
      ...(await left('holds', ({ open }) => open.length > 0)),
      ...(await left('jobs', ({ runAt }) => runAt)),
    ],
    'what is stuck',
  ).toEqual([]);
}
