import { DAY, dayAfter, HOUR } from '@danchu/domain';
import { expect, test } from 'vitest';
import { amountsMoved } from '../support/books';
import { ADDRESS } from '../support/samples';
import { openShop } from '../support/shop';

test('each day is reconciled the day after, and agrees when all went well', async () => {
  const shop = openShop();
  await Promise.all([shop.order('confirmed'), shop.order('refunded')]);
  await shop.settle();
  await shop.pass(DAY);
  await shop.pass(DAY);

  expect(await shop.get('reconciliations', '2026-05-11')).toMatchObject({
    movementCount: 3,
    differences: [],
  });
  expect(await shop.get('reconciliations', '2026-05-12')).toMatchObject({
    movementCount: 1,
    differences: [],
  });
});

test('it lists a wrong amount, and what only one side has', async () => {
  const shop = openShop();
  const [altered, dropped] = [await shop.order('paid'), await shop.order('paid')];
  const { movements, payments } = shop.gateway.records;
  payments.pop();
  movements[0].amount += 10;
  movements[1] = { ...movements[1], kind: 'transfer', id: 'stray', amount: 700 };

  const operator = await shop.operator();
  expect(await operator.call('admin', 'reconcile', { day: '2026-05-11' })).toEqual({
    differenceCount: 3,
  });
  expect((await shop.get('reconciliations', '2026-05-11')).differences).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ orderId: altered.orderId, inLedger: 53_000, atGateway: 53_010 }),
      expect.objectContaining({ orderId: dropped.orderId, inLedger: 53_000, atGateway: null }),
      expect.objectContaining({ reference: 'stray', inLedger: null, atGateway: 700 }),
    ]),
  );
});

test('it lists a refund that the gateway repeated on another day', async () => {
  const shop = openShop();
  const [operator] = await Promise.all([shop.operator(), shop.order('refunded')]);
  await shop.settle();
  const { movements } = shop.gateway.records;
  movements.push({ ...movements.at(-1), day: '2026-05-12' });

  await operator.call('admin', 'reconcile', { day: '2026-05-12' });
  expect((await shop.get('reconciliations', '2026-05-12')).differences).toMatchObject([
    { kind: 'refund', inLedger: 53_000, atGateway: 106_000 },
  ]);
});

test('a charge that is booked the day after it moved is no difference on either day', async () => {
  const shop = openShop();
  const [operator] = await Promise.all([shop.operator(), shop.order('paid')]);
  shop.gateway.records.movements[0].day = '2026-05-10';

  for (const day of ['2026-05-10', '2026-05-11']) {
    expect(await operator.call('admin', 'reconcile', { day })).toEqual({ differenceCount: 0 });
  }
});

test('it refunds a charge that came with no webhook, long after anyone was asking', async () => {
  const shop = openShop();
  const { orderId, buyer } = await shop.order('pending_payment');
  const { payUrl } = await buyer.call('orders', 'pay', { orderId, address: ADDRESS });
  await shop.pass(30 * DAY);
  await shop.settlePayment(payUrl, { webhooks: 0 });
  await shop.pass(3 * DAY);
  expect(amountsMoved(shop).refunds).toEqual([53_000]);
});

test('no day is skipped after a scheduler outage of 40 days', async () => {
  const shop = openShop();
  await shop.order('paid');
  await shop.pass(40 * DAY);
  await shop.pass(HOUR);

  const expectedDays = Array.from({ length: 40 }, (_, offset) => dayAfter('2026-05-11', offset));
  const reconciliations = await shop.all('reconciliations');
  expect(reconciliations.map(({ day }) => day)).toEqual(expectedDays);
});
