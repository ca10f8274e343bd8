import { after, DAY, MAX_STATEMENTS_PER_SIDE } from '@danchu/domain';
import { describe, expect, test, vi } from 'vitest';
import { eventsOf, noticesOf, stateOf } from '../support/books';
import { ADDRESS, newParcel } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
const claim = { reason: 'not_received', note: '아직 못 받았어요.', photoKeys: [] };

async function resolve(orderId, decision, operator?) {
  return (operator ?? (await shop.operator())).call('admin', 'resolveDispute', {
    orderId,
    reason: '양쪽 자료를 확인했어요.',
    ...decision,
  });
}

function moneyOut(orderId) {
  const { refunds, transfers } = shop.gateway.books();
  const amounts = (movements) =>
    movements.filter((one) => one.orderId === orderId).map(({ amount }) => amount);
  return { refunds: amounts(refunds), transfers: amounts(transfers) };
}

test('a dispute holds the payout and stops auto-confirm; a refund voids the payout', async () => {
  const { orderId } = await shop.order('disputed');
  await shop.pass(10 * DAY);
  expect(await shop.get('payouts', orderId)).toMatchObject({ state: 'held', scheduledFor: null });

  await resolve(orderId, { outcome: 'refund', upheldReason: 'other' });
  await resolve(orderId, { outcome: 'refund' });
  expect(await refusalOf(resolve(orderId, { outcome: 'release' }))).toEqual({
    code: 'order_moved_on',
  });
  await shop.pass(7 * DAY);

  expect((await shop.get('payouts', orderId)).state).toBe('void');
  expect(await shop.get('disputes', orderId)).toMatchObject({
    state: 'refunded',
    ruling: { by: 'operator', upheld: 'other' },
  });
  expect(moneyOut(orderId)).toEqual({ refunds: [53_000], transfers: [] });
});

test.each([
  ['the operator releases', ({ orderId }) => resolve(orderId, { outcome: 'release' })],
  [
    'the buyer withdraws',
    ({ orderId, buyer }) => buyer.call('orders', 'withdrawDispute', { orderId }),
  ],
])('when %s, the order is confirmed and its payout scheduled', async (_name, end) => {
  const scene = await shop.order('disputed');
  await end(scene);
  expect(await stateOf(shop, scene.orderId)).toBe('confirmed');
  expect((await shop.get('disputes', scene.orderId)).state).toBe('released');
  expect(await shop.get('payouts', scene.orderId)).toMatchObject({
    state: 'scheduled',
    amount: 50_500,
  });
});

test('releasing an unshipped order returns it to paid with fresh deadlines, and a second dispute keeps the first', async () => {
  const { orderId, buyer } = await shop.order('paid');
  await buyer.call('orders', 'dispute', { orderId, ...claim });
  await shop.pass(10 * DAY);
  await resolve(orderId, { outcome: 'release' });

  expect(await shop.get('orders', orderId)).toMatchObject({
    state: 'paid',
    shipByAt: after(shop.clock.now(), 3 * DAY),
  });
  expect(await shop.all('payouts', { orderId })).toEqual([]);
  await buyer.call('orders', 'dispute', { orderId, ...claim, note: '여전히 안 왔어요.' });
  expect(await shop.get('disputes', orderId)).toMatchObject({
    state: 'open',
    statements: [{ note: claim.note }],
  });
});

test('a dispute and auto-confirm in the same instant: one wins, and the money goes one way', async () => {
  const scenes = await Promise.all([1, 2, 3].map(() => shop.order('shipped')));
  const open = ({ orderId, buyer }) =>
    buyer.call('orders', 'dispute', { orderId, ...claim }).then(
      () => 'disputed',
      ({ code }) => code,
    );
  shop.clock.advance(7 * DAY - 1);
  const early = await open(scenes[0]);
  const racing = open(scenes[1]);
  shop.clock.advance(1);
  const [raced, late] = await Promise.all([racing, open(scenes[2]), shop.settle()]);
  expect([early, late]).toEqual(['disputed', 'order_moved_on']);

  for (const [index, answer] of [early, raced, late].entries()) {
    const { orderId } = scenes[index];
    if (answer === 'disputed') await resolve(orderId, { outcome: 'refund' });
    for (let days = 0; days < 5; days += 1) await shop.pass(DAY);
    expect(moneyOut(orderId)).toEqual(
      answer === 'disputed'
        ? { refunds: [53_000], transfers: [] }
        : { refunds: [], transfers: [50_500] },
    );
  }
});

test('both sides add evidence, each statement once, with their own photos only', async () => {
  const { orderId, buyer, seller } = await shop.order('disputed');
  const statement = {
    orderId,
    id: 's1',
    note: '발송 전 사진이에요.',
    photoKeys: [shop.photo(seller)],
  };
  await seller.call('orders', 'addStatement', statement);
  await seller.call('orders', 'addStatement', statement);

  expect((await shop.get('disputes', orderId)).statements).toMatchObject([
    { by: 'seller', note: statement.note },
  ]);
  expect(await noticesOf(shop, buyer, 'dispute_statement')).toHaveLength(1);
  expect(await refusalOf(buyer.call('orders', 'addStatement', { ...statement, id: 's2' }))).toEqual(
    { code: 'photo_not_yours' },
  );
});

test('a buyer who reached the statement limit before shipping can dispute the shipped order', async () => {
  const { orderId, buyer, seller } = await shop.order('paid');
  await buyer.call('orders', 'dispute', { orderId, ...claim });
  for (let index = 0; index < MAX_STATEMENTS_PER_SIDE; index += 1) {
    await buyer.call('orders', 'addStatement', {
      orderId,
      id: `s${index}`,
      note: '언제 보내나요?',
    });
  }
  await buyer.call('orders', 'withdrawDispute', { orderId });
  await seller.call('orders', 'ship', { orderId, ...newParcel() });

  await buyer.call('orders', 'dispute', { orderId, reason: 'counterfeit' });
  expect(await stateOf(shop, orderId)).toBe('disputed');
});

test('an operator never judges an order of their own', async () => {
  const operator = await shop.operator();
  for (const side of ['buyer', 'seller']) {
    const { orderId } = await shop.order('disputed', { [side]: operator });
    expect(await refusalOf(resolve(orderId, { outcome: 'refund' }, operator))).toEqual({
      code: 'own_order',
    });
  }
});

test('the seller can accept a refund', async () => {
  const { orderId, seller } = await shop.order('disputed');
  await seller.call('orders', 'acceptRefund', { orderId });
  await shop.settle();
  expect(moneyOut(orderId).refunds).toEqual([53_000]);
});

test('a ruling is refused if the seller has accepted the refund first', async () => {
  const { orderId, seller } = await shop.order('disputed');
  await seller.call('orders', 'acceptRefund', { orderId });

  const ruling = resolve(orderId, { outcome: 'refund', upheldReason: 'counterfeit' });
  expect(await refusalOf(ruling)).toEqual({ code: 'order_moved_on' });
});

describe('asking for the item back first', () => {
  const requestReturn = ({ orderId, seller }) =>
    seller.call('orders', 'acceptRefund', { orderId, returnAddress: ADDRESS });

  test.each([
    ['seller', requestReturn],
    ['operator', ({ orderId }) => resolve(orderId, { outcome: 'refund', returnFirst: true })],
  ])(
    'the %s cannot require the return of an item that was not received',
    async (_actor, request) => {
      const { orderId, buyer, seller } = await shop.order('shipped');
      await buyer.call('orders', 'dispute', { orderId, reason: 'not_received' });

      expect(await refusalOf(request({ orderId, seller }))).toEqual({ code: 'nothing_to_return' });
    },
  );

  test('the seller’s request is refused if the operator has asked first', async () => {
    const { orderId, seller } = await shop.order('disputed');
    await resolve(orderId, { outcome: 'refund', returnFirst: true });

    expect(await refusalOf(requestReturn({ orderId, seller }))).toEqual({ code: 'order_moved_on' });
  });

  test('a tracking number that was already delivered refunds only when the seller confirms', async () => {
    const { orderId, buyer, seller } = await shop.order('disputed');
    await requestReturn({ orderId, seller });
    const deliveredParcel = newParcel();
    shop.carriers.mark(deliveredParcel, 'delivered');

    await buyer.call('orders', 'shipReturn', { orderId, ...deliveredParcel });
    await shop.settle();
    expect(await stateOf(shop, orderId)).toBe('disputed');

    await seller.call('orders', 'receiveReturn', { orderId });
    expect(await stateOf(shop, orderId)).toBe('refunded');
  });

  test('a tracking number is accepted while the carrier is unreachable', async () => {
    shop.expectErrors(/Carrier lookup failed/);
    const { orderId, buyer, seller } = await shop.order('disputed');
    await requestReturn({ orderId, seller });
    vi.spyOn(shop.carriers, 'lookUp').mockRejectedValueOnce(new Error('Timeout'));

    const parcel = newParcel();
    await buyer.call('orders', 'shipReturn', { orderId, ...parcel });
    const { itemReturn } = await shop.get('orders', orderId);
    expect(itemReturn).toMatchObject({ parcel, needsManualReceipt: true });
  });

  test('the refund follows its arrival', async () => {
    const { orderId, buyer, seller, parcel } = await shop.order('disputed');
    shop.carriers.mark(parcel, 'delivered');
    await resolve(orderId, { outcome: 'refund', returnFirst: true });
    await seller.call('orders', 'giveReturnAddress', { orderId, address: ADDRESS });
    expect(
      await refusalOf(buyer.call('orders', 'shipReturn', { orderId, ...parcel })),
    ).toMatchObject({ problem: 'tracking_number_reused' });
    const back = newParcel();
    await buyer.call('orders', 'shipReturn', { orderId, ...back });
    await shop.pass(10 * DAY);
    expect(await stateOf(shop, orderId)).toBe('disputed');

    shop.carriers.mark(back, 'delivered');
    await shop.settle();
    expect(moneyOut(orderId).refunds).toEqual([53_000]);
    expect((await shop.get('disputes', orderId)).ruling).toMatchObject({
      by: 'operator',
      upheld: 'not_as_described',
    });
  });

  test('a seller who gives no address in 3 days goes without the item', async () => {
    const { orderId } = await shop.order('disputed');
    await resolve(orderId, { outcome: 'refund', returnFirst: true });
    await shop.pass(3 * DAY);
    expect(moneyOut(orderId).refunds).toEqual([53_000]);
  });

  test('a buyer who sends nothing in 7 days is reminded, then keeps the item and the seller is paid', async () => {
    const { orderId, buyer, seller } = await shop.order('disputed');
    await seller.call('orders', 'acceptRefund', { orderId, returnAddress: ADDRESS });
    await shop.pass(6 * DAY);
    expect(await noticesOf(shop, buyer, 'return_reminder')).toHaveLength(1);
    await shop.pass(DAY);
    expect((await eventsOf(shop, orderId)).slice(-2)).toEqual(['ask_return', 'miss_return']);
    expect((await shop.get('payouts', orderId)).state).toBe('scheduled');
  });
});
