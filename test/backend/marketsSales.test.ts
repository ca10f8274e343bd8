import { after, HOUR, MINUTE, Refusal } from '@danchu/domain';
import { expect, test } from 'vitest';
import { announcedMarket } from '../support/markets';
import { OPENING_TIME, openShop } from '../support/shop';

const opensAt = after(OPENING_TIME, 10 * HOUR);

test('200 buyers rushing 30 pieces make exactly 30 orders, and the rest hear “Just sold”', async () => {
  const shop = openShop();
  const [buyers, { marketId, pieces }] = await Promise.all([
    shop.members(200),
    announcedMarket(shop, { opensAt, pieces: Array(30).fill({}) }),
  ]);
  const lastWrite = async () => (await shop.db.doc('markets', marketId).get()).updateTime;
  const writtenBefore = await lastWrite();
  shop.clock.set(opensAt);

  const answers = await Promise.all(
    buyers.map((buyer, index) =>
      shop.reserve(buyer, pieces[index % 30]).then(
        () => 'reserved',
        (error) => (error instanceof Refusal ? error.code : String(error)),
      ),
    ),
  );

  expect(answers.sort()).toEqual([...Array(170).fill('just_sold'), ...Array(30).fill('reserved')]);
  const orders = await shop.all('orders');
  expect(orders.map((order) => order.itemId).sort()).toEqual(pieces.map(({ id }) => id).sort());
  expect(await shop.all('items', { state: 'reserved' })).toHaveLength(30);
  expect(await lastWrite()).toEqual(writtenBefore);
});

test('a market’s sales count what was paid and not refunded, in that market alone', async () => {
  const shop = openShop();
  const states = ['paid', 'confirmed', 'disputed', 'refunded', 'pending_payment'] as const;
  const { seller, marketId, pieces } = await announcedMarket(shop, {
    opensAt,
    pieces: states.map((_, index) => ({ price: 10_000 * 2 ** index })),
  });
  const sales = () => seller.call('wardrobes', 'marketSales', { marketId });
  expect(await sales()).toEqual({ sold: 0, revenue: 0 });

  shop.clock.set(opensAt);
  for (const [index, state] of states.entries())
    await shop.order(state, { seller, item: pieces[index] });
  await shop.order('paid', { seller });
  expect(await sales()).toEqual({ sold: 3, revenue: 70_000 });
});

test('the courier’s file has the seller’s own unshipped parcels, by deadline, one row a buyer', async () => {
  const shop = openShop();
  const [seller, regular] = await Promise.all([shop.influencer({ locale: 'en' }), shop.member()]);
  for (const [title, buyer] of [
    ['코트', regular],
    ['니트', undefined],
    ['모자', regular],
  ] as const) {
    await shop.order('paid', { seller, buyer, item: { title } });
    shop.clock.advance(MINUTE);
  }
  await shop.order('pending_payment', { seller });
  await shop.order('shipped', { seller });
  await shop.order('paid');

  const { fileName, csv } = await seller.call('wardrobes', 'exportParcels', {});
  const address = '"김단추","010-1234-5678","04524\t","서울 중구 세종대로 110","3층"';
  expect(fileName).toBe('danchu-parcels-2026-05-11.csv');
  expect(csv.split('\r\n')).toEqual([
    '\uFEFF"Recipient","Phone","Postcode","Address","Address line 2","Items","Quantity","Value"',
    `${address},"코트 / 모자","2","100000"`,
    `${address},"니트","1","50000"`,
  ]);
});
