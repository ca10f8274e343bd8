import { after, DAY, HOUR, idOf, MINUTE } from '@danchu/domain';
import { forgetMember } from '@danchu/functions/services/draws/forget';
import { Query } from 'firebase-admin/firestore';
import { expect, onTestFinished, test, vi } from 'vitest';
import { selectDataSize } from '../support/dataSize';
import type { Member } from '../support/marketplace';
import { ADDRESS, newParcel } from '../support/samples';
import { OPENING_TIME, openShop, refusalOf } from '../support/shop';

const drawId = 'coat';

async function openDraw({ entrantCount = 0, winnersCount = 1, opensIn = 0 } = {}) {
  const shop = openShop();
  const operator = await shop.operator();
  const terms = {
    id: drawId,
    title: '울 코트 드로우',
    prizeDescription: '새 상품, M 사이즈',
    photoKeys: [shop.photo(operator)],
    winnersCount,
    opensAt: after(OPENING_TIME, opensIn).toISOString(),
    closesAt: after(OPENING_TIME, DAY).toISOString(),
  };
  await operator.call('admin', 'saveDraw', terms);

  const enter = (member: Member) => member.call('events', 'enter', { drawId });
  const entrants = entrantCount > 0 ? await shop.members(entrantCount) : [];
  for (const entrant of entrants) await enter(entrant);
  const close = () => operator.call('admin', 'closeDraw', { drawId });
  const run = () => operator.call('admin', 'runDraw', { drawId });
  const winnerIds = async () =>
    (await shop.all('drawEntries', { won: true })).map(({ userId }) => userId).sort();
  const toldIds = async (type: string) =>
    (await shop.all('notifications', { type })).map(({ userId }) => userId).sort();
  return { shop, operator, terms, entrants, enter, close, run, winnerIds, toldIds };
}

test('entering twice records one entry, and leaving Danchu takes it back', async () => {
  const { shop, entrants, enter } = await openDraw({ entrantCount: 2 });
  await Promise.all([enter(entrants[0]), enter(entrants[0])]);
  await shop.pass(MINUTE);
  expect(await shop.all('drawEntries')).toHaveLength(2);
  expect((await shop.get('draws', drawId)).entrantCount).toBe(2);

  await forgetMember(shop.ctx, entrants[0].id);
  await shop.settle();
  expect((await shop.get('draws', drawId)).entrantCount).toBe(1);
});

test('entry goes by the window, whatever the stored state', async () => {
  const { shop, enter } = await openDraw({ opensIn: HOUR });
  const [punctual, late] = await shop.members(2);
  const storedState = async () => (await shop.get('draws', drawId)).state;
  expect(await refusalOf(enter(punctual))).toEqual({ code: 'draw_not_open' });

  shop.clock.advance(HOUR);
  await enter(punctual);
  expect(await storedState()).toBe('scheduled');
  await shop.settle();

  shop.clock.advance(23 * HOUR);
  expect(await storedState()).toBe('open');
  expect(await refusalOf(enter(late))).toEqual({ code: 'draw_not_open' });
  await enter(punctual);
  await shop.settle();
  expect(await storedState()).toBe('closed');
});

test('a draw runs only once closed, and then its terms are fixed', async () => {
  const { operator, terms, close, run } = await openDraw();
  expect(await refusalOf(run())).toEqual({ code: 'draw_not_closed' });
  await close();
  expect(await refusalOf(operator.call('admin', 'saveDraw', terms))).toEqual({
    code: 'draw_closed',
  });
});

test('run twice at once, it has one set of winners, and everyone learns their result', async () => {
  const draw = await openDraw({ entrantCount: 12, winnersCount: 3 });
  await draw.close();
  await Promise.all([draw.run(), draw.run()]);
  await draw.run();
  await draw.shop.pass(HOUR);

  const winners = await draw.winnerIds();
  const losers = draw.entrants.map(({ id }) => id).filter((id) => !winners.includes(id));
  expect(winners).toHaveLength(3);
  expect((await draw.shop.all('orders')).map(({ buyerId }) => buyerId).sort()).toEqual(winners);
  expect(await draw.toldIds('draw_won')).toEqual(winners);
  expect(await draw.toldIds('draw_lost')).toEqual(losers.sort());
});

test('a run that crashes while picking finishes by itself', async () => {
  const { shop, close, run, winnerIds } = await openDraw({ entrantCount: 5, winnersCount: 2 });
  await close();
  vi.spyOn(shop.db, 'pages').mockImplementationOnce(() => {
    throw new Error('crash');
  });
  await expect(run()).rejects.toThrow('crash');
  expect(await winnerIds()).toEqual([]);

  await shop.pass(2 * MINUTE);
  expect(await winnerIds()).toHaveLength(2);
  expect(await shop.all('orders')).toHaveLength(2);
});

test('with fewer entrants than prizes all win, but never an operator', async () => {
  const draw = await openDraw({ entrantCount: 3, winnersCount: 5 });
  const [promoted, ...others] = draw.entrants;
  expect(await refusalOf(draw.enter(draw.operator))).toEqual({ code: 'operators_cannot_enter' });

  await draw.shop.db.doc('users', promoted.id).update({ role: 'admin' });
  await draw.close();
  await promoted.call('admin', 'runDraw', { drawId });
  expect(await draw.winnerIds()).toEqual(others.map(({ id }) => id).sort());
});

test('the winner follows a zero-total order that never expires and pays no one', async () => {
  const { shop, operator, entrants, close, run } = await openDraw({ entrantCount: 1 });
  const [winner] = entrants;
  await close();
  await run();
  await shop.pass(30 * DAY);
  const orderId = (await shop.get('drawEntries', idOf(winner.id, drawId))).orderId!;
  expect(shop.mailsTo(winner)[0].text).toContain(`/orders/${orderId}`);

  await winner.call('orders', 'givePrizeAddress', { orderId, address: ADDRESS });
  await operator.call('orders', 'ship', { orderId, ...newParcel() });
  await winner.call('orders', 'confirm', { orderId });
  expect(await shop.get('orders', orderId)).toMatchObject({
    state: 'confirmed',
    total: 0,
    wasPaid: false,
  });
  expect(await shop.all('payouts')).toEqual([]);
});

test('Pay on a prize order stores the address and skips the gateway', async () => {
  const { shop, entrants, close, run } = await openDraw({ entrantCount: 1 });
  await close();
  await run();
  const orderId = idOf(entrants[0].id, drawId);

  const result = await entrants[0].call('orders', 'pay', { orderId, address: ADDRESS });
  expect(result).toEqual({ payUrl: null });
  expect((await shop.get('orders', orderId)).addressSnapshot).toEqual(ADDRESS);
});

const ENTRANT_COUNT = selectDataSize({ quick: 4_500, full: 20_000 });

test(`${ENTRANT_COUNT} entrants are all read, never more than a page at a time`, async () => {
  const { shop, close, run, winnerIds } = await openDraw({ winnersCount: 100 });
  const userIds = Array.from({ length: ENTRANT_COUNT }, (_, index) => `u${index}`);
  const entries = userIds.map((userId) => ({ id: idOf(userId, drawId), drawId, userId }));
  await Promise.all([
    shop.insert(
      'users',
      userIds.map((id) => ({ id })),
    ),
    shop.insert('drawEntries', entries),
  ]);
  await close();

  const queries = vi.spyOn(Query.prototype, 'get');
  onTestFinished(() => queries.mockRestore());
  await run();
  const sizes = queries.mock.settledResults.map(({ value }) => value.size);
  expect(sizes.reduce((sum, size) => sum + size)).toBe(ENTRANT_COUNT);
  expect(Math.max(...sizes)).toBe(2_000);
  expect(await winnerIds()).toHaveLength(100);
});
