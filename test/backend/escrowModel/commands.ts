import { FAULTS, GATEWAY_CALLS } from '@danchu/dev/src/standIns/gateway/faults';
import { DAY, HOLD_TIME, HOUR, MINUTE } from '@danchu/domain';
import fc from 'fast-check';
import { ADDRESS, newBankAccount, newParcel } from '../../support/samples';

const dice = fc.noBias(fc.nat(9_999));
const pick = (list, roll) => list[roll % list.length];

const asCommand = (description, act) => ({
  check: () => true,
  act,
  async run(model, world) {
    await act(model, world);
    world.restart();
  },
  toString: () => description,
});

/** A fast-check command, made of its name, its random choices and what it does. */
const command = (name, choices, act) =>
  fc
    .record({ roll: dice, ...choices })
    .map((chosen) =>
      asCommand(`${name} ${JSON.stringify(chosen)}`, (model, world) => act(model, world, chosen)),
    );

/** Acts on an order in one of these states, or one time in ten on any order at all. */
const onOrder = (name, states, choices, act) =>
  command(name, choices, async (model, world, chosen) => {
    const stateOf = new Map((await world.shop.all('orders')).map(({ id, state }) => [id, state]));
    const known = [...model.orders.values()];
    const fitting =
      chosen.roll >= 9_000
        ? known
        : known.filter(({ orderId }) => states.includes(stateOf.get(orderId)));
    const order = pick(fitting, chosen.roll);
    if (!order) return;
    const call = (caller, action, fields = {}, area = 'orders') =>
      world.attempt(caller.call(area, action, { orderId: order.orderId, ...fields }));
    await act({ order, call, model, world, ...chosen });
  });

const buy = command(
  'buy',
  {
    price: fc.constantFrom(1_000, 5_050, 35_990, 100_000, 1_800_000),
    shippingFee: fc.constantFrom(0, 3_000),
    who: dice,
  },
  async (model, world, { roll, who, ...prices }) => {
    const isNewItem = roll % 3 > 0 || model.items.length === 0;
    if (isNewItem) {
      const seller = pick(world.sellers, roll);
      const published = await world.attempt(world.shop.item(seller, prices));
      if (!published) return;
      model.items.push({ seller, item: published.result });
    }
    const { seller, item } = isNewItem ? model.items.at(-1) : pick(model.items, who);
    const buyer = pick(world.buyers, who);
    const orderId = (await world.attempt(world.shop.reserve(buyer, item)))?.result;
    if (orderId && !model.orders.has(orderId))
      model.orders.set(orderId, { orderId, buyer, seller, item });
  },
);

const settlement = {
  outcome: fc.constantFrom('approve', 'approve', 'approve', 'approve', 'decline'),
  webhooks: fc.constantFrom(1, 1, 1, 0),
};

const pay = onOrder(
  'pay',
  ['pending_payment'],
  { coupon: fc.nat(3), dawdles: fc.constantFrom(false, false, true), ...settlement },
  async ({ order, call, model, world, coupon, dawdles, outcome, webhooks }) => {
    const couponId = world.couponsOf.get(order.buyer)[coupon];
    const payUrl = (await call(order.buyer, 'pay', { address: ADDRESS, couponId }))?.result.payUrl;
    if (!payUrl) return;
    model.payPages.push(payUrl);
    if (!dawdles) await world.shop.settlePayment(payUrl, { outcome, webhooks });
  },
);

const useOldPayPage = command(
  'use an old pay page',
  settlement,
  async (model, world, { roll, ...chosen }) => {
    const payUrl = pick(model.payPages.slice(-4), roll);
    if (payUrl) await world.shop.settlePayment(payUrl, chosen);
  },
);

const side = fc.constantFrom('buyer', 'seller');

const cancel = onOrder(
  'cancel',
  ['pending_payment', 'paid'],
  { side },
  async ({ order, call, side }) => {
    if (await call(order[side], 'cancel')) order.promised ??= 'buyer';
  },
);

const ship = onOrder(
  'ship',
  ['paid'],
  { arrives: fc.boolean() },
  async ({ order, call, world, arrives }) => {
    const parcel = newParcel();
    await call(order.seller, 'ship', parcel);
    if (arrives) world.shop.carriers.mark(parcel, 'delivered');
  },
);

const confirm = onOrder('confirm', ['shipped', 'delivered'], {}, async ({ order, call }) => {
  if (await call(order.buyer, 'confirm')) order.promised ??= 'seller';
});

const dispute = onOrder('dispute', ['paid', 'shipped', 'delivered'], {}, ({ order, call, roll }) =>
  call(order.buyer, 'dispute', { reason: roll % 5 === 0 ? 'counterfeit' : 'other' }),
);

const DISPUTE_STEPS = {
  withdraw: ({ order, call }) => call(order.buyer, 'withdrawDispute'),
  async accept({ order, call }) {
    if (await call(order.seller, 'acceptRefund')) order.promised ??= 'buyer';
  },
  askBack: ({ order, call }) => call(order.seller, 'acceptRefund', { returnAddress: ADDRESS }),
  async sendBack({ order, call, world }) {
    const parcel = newParcel();
    await DISPUTE_STEPS.askBack({ order, call });
    await call(order.buyer, 'shipReturn', parcel);
    world.shop.carriers.mark(parcel, 'delivered');
  },
  ...Object.fromEntries(
    Object.entries({
      refund: { outcome: 'refund' },
      refundAfterReturn: { outcome: 'refund', returnFirst: true },
      release: { outcome: 'release' },
    }).map(([name, verdict]) => [
      name,
      ({ call, world }) =>
        call(world.operator, 'resolveDispute', { ...verdict, reason: '확인했어요.' }, 'admin'),
    ]),
  ),
};

const settleDispute = onOrder(
  'settle a dispute',
  ['disputed'],
  { step: fc.constantFrom(...Object.keys(DISPUTE_STEPS)) },
  (scene) => DISPUTE_STEPS[scene.step](scene),
);

const mend = command(
  'reinstate a seller, who saves a bank account',
  {},
  async (_model, world, { roll }) => {
    const seller = pick(world.sellers, roll);
    await world.attempt(
      world.operator.call('admin', 'decideSuspension', {
        sellerId: seller.id,
        outcome: 'reinstate',
        reason: '확인했어요.',
      }),
    );
    await world.attempt(seller.call('account', 'saveBankAccount', newBankAccount()));
  },
);

const releaseBatch = command('release the batch', {}, (_model, world) =>
  world.attempt(world.operator.call('admin', 'releasePayouts', {})),
);

const passTime = command(
  'pass time',
  {
    by: fc.constantFrom(0, MINUTE, 6 * MINUTE, HOLD_TIME, HOUR, DAY, DAY, 3 * DAY, 7 * DAY),
    sweeps: fc.constantFrom(true, true, true, false),
  },
  async (_model, world, { by, sweeps }) => {
    world.shop.clock.advance(by);
    if (sweeps) await world.attempt(world.shop.settle());
  },
);

// A slow call waits in real time and changes no outcome that `together` does not.
const faults = Object.keys(FAULTS).filter((name) => name !== 'slow');

const fault = command(
  'fault',
  { name: fc.constantFrom(...faults), times: fc.integer({ min: 1, max: 4 }) },
  (_model, world, { name, times }) => world.shop.gateway.faults.add(name, { times }),
);

const gatewayCatchesUp = command('the gateway catches up', {}, (_model, { shop }) => {
  shop.gateway.finishPending();
  return shop.gateway.releaseLateWebhooks();
});

const crash = command(
  'crash',
  { call: fc.constantFrom(...GATEWAY_CALLS), when: fc.constantFrom('before', 'after') },
  (_model, world, { call, when }) => world.planCrash(call, when),
);

const buyAndPay = fc.tuple(buy, pay).map(([first, second]) =>
  asCommand(`${first}, then ${second}`, async (model, world) => {
    await first.act(model, world);
    await second.act(model, world);
  }),
);

const byPeople = fc.oneof(
  { arbitrary: buyAndPay, weight: 7 },
  { arbitrary: buy, weight: 1 },
  { arbitrary: pay, weight: 3 },
  { arbitrary: useOldPayPage, weight: 2 },
  { arbitrary: cancel, weight: 1 },
  { arbitrary: ship, weight: 5 },
  { arbitrary: confirm, weight: 2 },
  { arbitrary: dispute, weight: 2 },
  { arbitrary: settleDispute, weight: 2 },
  { arbitrary: mend, weight: 1 },
  { arbitrary: releaseBatch, weight: 1 },
);

const together = fc
  .tuple(byPeople, byPeople)
  .map((pair) =>
    asCommand(`at once, with the sweep: ${pair.join(' and ')}`, (model, world) =>
      Promise.all([
        ...pair.map((one) => one.act(model, world)),
        world.attempt(world.shop.settle()),
      ]),
    ),
  );

export const anyCommand = fc.noBias(
  fc.oneof(
    { arbitrary: byPeople, weight: 30 },
    { arbitrary: passTime, weight: 4 },
    { arbitrary: fault, weight: 3 },
    { arbitrary: crash, weight: 3 },
    { arbitrary: gatewayCatchesUp, weight: 1 },
    { arbitrary: together, weight: 1 },
  ),
);
