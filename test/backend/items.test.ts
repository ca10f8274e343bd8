import { listingOf, MAX_LIKES, MINUTE } from '@danchu/domain';
import { forgetMember } from '@danchu/functions/services/items/forget';
import { describe, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { LISTING, unique } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
const pair = () => Promise.all([shop.member(), shop.member()]);
const listingBy = (seller: Member) => ({
  id: unique(),
  ...LISTING,
  photoKeys: [shop.photo(seller)],
});

describe('publish', () => {
  test('cleans what was typed, stamps the pledge and ignores forged fields', async () => {
    const seller = await shop.member();
    const [cover, dropped] = [shop.photo(seller), shop.photo(seller)];
    const item = await shop.item(seller, {
      title: ' 샤넬  가방 '.normalize('NFD'),
      price: '３５,０００원',
      photoKeys: [cover],
      likeCount: 99,
      state: 'sold',
      evidence: {
        markedPhotos: [
          { key: cover, mark: 'serial' },
          { key: dropped, mark: 'flaw' },
        ],
        boughtYear: '2019년',
        measurements: { width: '25.5 cm', height: '' },
      },
    });

    expect(item).toMatchObject({ title: '샤넬 가방', price: 35_000, likeCount: 0 });
    expect(item).toMatchObject({ state: 'active', listed: true, pledgedAt: shop.clock.now() });
    expect(item.evidence.markedPhotos).toEqual([{ key: cover, mark: 'serial' }]);
    expect(item.evidence.measurements).toEqual({ width: 25.5 });
    expect(item.evidence.boughtYear).toBe(2019);
  });

  test('is safe to repeat, and no one else can take the id', async () => {
    const [seller, stranger] = await pair();
    const listing = listingBy(seller);
    await seller.call('items', 'publish', listing);
    await seller.call('items', 'edit', { itemId: listing.id, price: 40_000 });

    expect(await seller.call('items', 'publish', listing)).toEqual({ itemId: listing.id });
    const theft = stranger.call('items', 'publish', { ...listingBy(stranger), id: listing.id });
    expect(await refusalOf(theft)).toEqual({ code: 'not_allowed' });
    expect(await shop.all('items', { sellerId: seller.id })).toMatchObject([{ price: 40_000 }]);
  });

  test.each([
    [{ title: '가'.repeat(61) }, { field: 'title', problem: 'too_long' }],
    [{ price: 999 }, { field: 'price', problem: 'amount_too_low' }],
    [{ photoKeys: [] }, { field: 'photoKeys', problem: 'required' }],
    [{ photoKeys: Array(11).fill('a/b') }, { field: 'photoKeys', problem: 'too_many_photos' }],
    [{ evidence: { boughtYear: 2027 } }, { field: 'evidence.boughtYear', problem: 'invalid_year' }],
    [{ evidence: { measurements: { chest: '5o' } } }, { problem: 'invalid_measurement' }],
    [{ photoKeys: ['another/a.jpg'] }, { code: 'photo_not_yours' }],
    [{ thumbnailKey: 'another/a.jpg' }, { code: 'photo_not_yours' }],
  ])('refuses %j', async (fields, refusal) => {
    expect(await refusalOf(shop.item(await shop.member(), fields))).toMatchObject(refusal);
  });
});

describe('edit and remove', () => {
  test('an edit changes what finds the item, and a new cover drops the old thumbnail', async () => {
    const seller = await shop.member();
    const [before, now] = [unique(), unique()];
    const item = await shop.item(seller, {
      title: before,
      story: '첫 월급',
      thumbnailKey: shop.photo(seller),
    });
    await seller.call('items', 'edit', {
      itemId: item.id,
      title: now,
      photoKeys: [shop.photo(seller)],
    });

    expect((await seller.call('items', 'search', { text: before })).items).toEqual([]);
    expect((await seller.call('items', 'search', { text: now })).items).toMatchObject([
      { id: item.id, story: '첫 월급', thumbnailKey: null, listedAt: item.listedAt },
    ]);
  });

  test.each(['edit', 'remove'] as const)('only the owner can %s', async (action) => {
    const [seller, operator] = await Promise.all([shop.member(), shop.operator()]);
    const fields = { itemId: (await shop.item(seller)).id };

    expect(await refusalOf(operator.call('items', action, fields))).toEqual({
      code: 'not_allowed',
    });
    expect(await refusalOf(shop.signedOut.call('items', action, fields))).toEqual({
      code: 'sign_in_required',
    });
  });

  test.each(['pending_payment', 'paid', 'confirmed', 'refunded'] as const)(
    'with a %s order, only the description can change',
    async (state) => {
      const { item, seller } = await shop.order(state);
      const itemId = item.id;
      const locked = { code: 'item_has_order' };

      expect(await refusalOf(seller.call('items', 'edit', { itemId, price: 1_000 }))).toEqual(
        locked,
      );
      expect(await refusalOf(seller.call('items', 'edit', { itemId, size: 'XL' }))).toEqual(locked);
      expect(await refusalOf(seller.call('items', 'remove', { itemId }))).toEqual(locked);
      await seller.call('items', 'edit', { itemId, ...listingOf(item), description: '추가 설명' });
      expect(await shop.get('items', itemId)).toMatchObject({
        price: item.price,
        description: '추가 설명',
      });
    },
  );

  test('after a cancelled order it can be removed, twice, and its likes and pin go too', async () => {
    const { item, seller, buyer } = await shop.order('cancelled');
    const itemId = item.id;
    await buyer.call('items', 'like', { itemId });
    await shop.db.doc('users', seller.id).update({ 'wardrobe.pinnedItemIds': [itemId] });

    await seller.call('items', 'remove', { itemId });
    await seller.call('items', 'remove', { itemId });
    await shop.settle();

    expect(await shop.db.find('items', itemId)).toBeUndefined();
    expect(await shop.all('likes', { itemId })).toEqual([]);
    expect(await shop.get('likeLists', buyer.id)).toEqual({ itemIds: [] });
    expect((await shop.get('users', seller.id)).wardrobe.pinnedItemIds).toEqual([]);
  });

  test('a suspended seller can do none of it, before any job has run', async () => {
    const seller = await shop.member();
    const itemId = (await shop.item(seller)).id;
    await shop.insert('suspensions', [{ id: seller.id }]);

    const refusals = await Promise.all([
      refusalOf(shop.item(seller)),
      refusalOf(seller.call('items', 'edit', { itemId, title: '다른 이름' })),
      refusalOf(seller.call('items', 'remove', { itemId })),
    ]);
    expect(refusals).toEqual(Array(3).fill({ code: 'seller_suspended' }));
  });
});

describe('likes', () => {
  test('the count is exact after a rush of likes, repeats and unlikes', async () => {
    const fans = await shop.members(12);
    const itemId = (await shop.item(await shop.member())).id;
    await Promise.all(
      fans.map(async (fan, index) => {
        await fan.call('items', 'like', { itemId });
        await fan.call('items', index < 5 ? 'unlike' : 'like', { itemId });
      }),
    );
    await shop.pass(MINUTE);

    expect((await shop.get('items', itemId)).likeCount).toBe(7);
    expect(await shop.get('likeLists', fans[0]!.id)).toEqual({ itemIds: [] });
    expect(await shop.get('likeLists', fans[11]!.id)).toEqual({ itemIds: [itemId] });
  });

  test('a hidden item cannot be liked, nor one past the limit', async () => {
    const { item, buyer, seller } = await shop.order('refunded');
    const hidden = await refusalOf(buyer.call('items', 'like', { itemId: item.id }));
    expect(hidden).toEqual({ code: 'item_unavailable' });

    const itemIds = Array.from({ length: MAX_LIKES }, (_, index) => `item${index}`);
    await shop.db.doc('likeLists', buyer.id).set({ itemIds });
    const oneMore = buyer.call('items', 'like', { itemId: (await shop.item(seller)).id });
    expect(await refusalOf(oneMore)).toEqual({ code: 'too_many_likes', max: MAX_LIKES });
  });
});

test('forgetting a member deletes likes and unsold listings, and hides sold ones', async () => {
  const { item: sold, seller, buyer } = await shop.order('confirmed');
  const [, liked] = await Promise.all([shop.item(seller), shop.item(buyer)]);
  await seller.call('items', 'like', { itemId: liked.id });
  await shop.pass(MINUTE);
  expect((await shop.get('items', liked.id)).likeCount).toBe(1);

  await forgetMember(shop.ctx, seller.id);
  await forgetMember(shop.ctx, seller.id);
  await shop.pass(MINUTE);

  expect(await shop.all('items', { sellerId: seller.id })).toMatchObject([
    { id: sold.id, state: 'hidden', listed: false, hiddenFor: ['account_deleted'] },
  ]);
  expect(await shop.db.find('likeLists', seller.id)).toBeUndefined();
  expect((await shop.get('items', liked.id)).likeCount).toBe(0);
});
