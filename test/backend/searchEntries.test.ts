import { after, DAY, HOUR } from '@danchu/domain';
import { transact } from '@danchu/functions/core/transaction';
import { forgetMember } from '@danchu/functions/services/items/forget';
import { buildSearchEntries } from '@danchu/functions/services/search/entries';
import { suspendSeller } from '@danchu/functions/services/trust/suspension';
import { describe, expect, test } from 'vitest';
import { announcedMarket, draftMarket } from '../support/markets';
import { OPENING_TIME, openShop, type Shop } from '../support/shop';

async function expectEntriesToMatchItems(shop: Shop) {
  const [items, entries] = await Promise.all([shop.all('items'), shop.all('searchEntries')]);
  const expected = items.flatMap(buildSearchEntries).sort((a, b) => (a.id < b.id ? -1 : 1));
  expect(entries).toEqual(expected);
}

async function publishItem(shop: Shop) {
  const seller = await shop.member();
  return { seller, item: await shop.item(seller) };
}

const MARKET_OPTIONS = { opensAt: after(OPENING_TIME, DAY), pieces: [{}] };

describe('the search entries match the items after', () => {
  test('publishing', async () => {
    const shop = openShop();
    await publishItem(shop);
    await expectEntriesToMatchItems(shop);
  });

  test('an edit', async () => {
    const shop = openShop();
    const { seller, item } = await publishItem(shop);
    await seller.call('items', 'edit', { itemId: item.id, title: '울 코트', price: 77_000 });
    await expectEntriesToMatchItems(shop);
  });

  test('a removal', async () => {
    const shop = openShop();
    const { seller, item } = await publishItem(shop);
    await seller.call('items', 'remove', { itemId: item.id });
    await expectEntriesToMatchItems(shop);
  });

  test.each(['pending_payment', 'cancelled', 'paid', 'refunded'] as const)(
    'an order becomes %s',
    async (state) => {
      const shop = openShop();
      await shop.order(state);
      await expectEntriesToMatchItems(shop);
    },
  );

  test.each(['announceMarket', 'dissolveMarket'] as const)('%s', async (action) => {
    const shop = openShop();
    const { seller, marketId } = await draftMarket(shop, MARKET_OPTIONS);
    shop.clock.advance(HOUR);
    await seller.call('wardrobes', action, { marketId });
    await expectEntriesToMatchItems(shop);
  });

  test('callOffMarket', async () => {
    const shop = openShop();
    const { seller, marketId } = await announcedMarket(shop, MARKET_OPTIONS);
    await seller.call('wardrobes', 'callOffMarket', { marketId });
    await expectEntriesToMatchItems(shop);
  });

  test('an operator hides an item', async () => {
    const shop = openShop();
    const [{ item }, reporter, operator] = await Promise.all([
      publishItem(shop),
      shop.member(),
      shop.operator(),
    ]);
    await reporter.call('wardrobes', 'report', {
      subject: 'item',
      subjectId: item.id,
      reason: 'misleading',
    });
    const [{ id: caseId }] = await shop.all('reportCases', { subjectId: item.id });
    await operator.call('admin', 'decideReport', { caseId, outcome: 'hide', reason: 'Misleading' });
    await expectEntriesToMatchItems(shop);
  });

  test('a suspension', async () => {
    const shop = openShop();
    const { seller } = await publishItem(shop);
    await transact(shop.ctx, (tx) => suspendSeller(tx, seller.id, { reason: 'Fake' }));
    await shop.settle();
    await expectEntriesToMatchItems(shop);
  });

  test('the deletion of an account with a sold item', async () => {
    const shop = openShop();
    const { seller } = await shop.order('paid');
    await forgetMember(shop.ctx, seller.id);
    await expectEntriesToMatchItems(shop);
  });
});
