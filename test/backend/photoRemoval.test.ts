import { after, DAY, HOUR, idOf, MINUTE, uploaderOf } from '@danchu/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type { Member } from '../support/marketplace';
import { unique } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const storedKeys = new Set<string>();
const listKeys = (uploaderId: string) =>
  [...storedKeys].filter((key) => uploaderOf(key) === uploaderId);
const media = {
  listKeys: async (uploaderId: string) => listKeys(uploaderId),
  remove: vi.fn(async (key: string) => void storedKeys.delete(key)),
};
const shop = sharedShop({ media });

function upload(uploader: { id: string }) {
  const key = shop.photo(uploader);
  storedKeys.add(key);
  return key;
}

const uploadListingPhotos = (seller: Member) => ({
  photoKeys: [upload(seller)],
  thumbnailKey: upload(seller),
});

function runJobsAfter(duration: number) {
  shop.clock.advance(duration);
  return shop.backend.runDueJobs();
}

async function listKeysAfterRemoval({ id }: { id: string }) {
  await runJobsAfter(0);
  await runJobsAfter(HOUR);
  return listKeys(id);
}

const getTimeInDays = (days: number) => after(shop.clock.now(), days * DAY).toISOString();

const deleteAccount = (member: Member) => member.call('account', 'deleteAccount');

const deleteItem = (seller: Member, itemId: string) => seller.call('items', 'remove', { itemId });

const changeAvatar = (member: Member, avatarKey: string | null) =>
  member.call('account', 'changeAvatar', { avatarKey });

const changeCover = (member: Member, coverKey: string) =>
  member.call('wardrobes', 'editWardrobe', { coverKey });

const saveMarket = (seller: Member, coverKey: string) =>
  seller.call('wardrobes', 'saveMarket', {
    id: seller.id,
    title: 'Market',
    opensAt: getTimeInDays(7),
    coverKey,
  });

const savePromotion = (operator: Member, bannerKey: string) =>
  operator.call('admin', 'savePromotion', {
    id: operator.id,
    title: 'Coupon',
    kind: 'coupon',
    value: 1_000,
    valueType: 'amount',
    startsAt: getTimeInDays(0),
    endsAt: getTimeInDays(7),
    active: true,
    bannerKey,
  });

const saveDraw = (operator: Member, photoKey: string) =>
  operator.call('admin', 'saveDraw', {
    id: operator.id,
    title: 'Draw',
    prizeDescription: 'Coat',
    winnersCount: 1,
    opensAt: getTimeInDays(0),
    closesAt: getTimeInDays(7),
    photoKeys: [photoKey],
  });

const reportSeller = (reporter: Member, { id }: Member, reason = 'abusive') =>
  reporter.call('wardrobes', 'report', { subject: 'seller', subjectId: id, reason });

test('an avatar must be the member’s own upload', async () => {
  const call = changeAvatar(await shop.member(), upload({ id: 'stranger' }));
  expect(await refusalOf(call)).toEqual({ code: 'photo_not_yours' });
});

describe('while the account exists', () => {
  test.each([
    ['avatar', 'member', changeAvatar],
    ['wardrobe cover', 'member', changeCover],
    ['market cover', 'influencer', saveMarket],
    ['banner', 'admin', savePromotion],
    ['prize photo', 'admin', saveDraw],
  ])('a replaced %s is removed, unless it is restored', async (_description, role, save) => {
    const member = await shop.member({ role });
    const restoredKey = upload(member);
    for (const key of [restoredKey, upload(member), restoredKey]) await save(member, key);

    expect(await listKeysAfterRemoval(member)).toEqual([restoredKey]);
  });

  test('a deleted listing loses its photos, and a draft keeps its own', async () => {
    const seller = await shop.member();
    const draftKey = upload(seller);
    const item = await shop.item(seller, uploadListingPhotos(seller));
    await deleteItem(seller, item.id);

    expect(await listKeysAfterRemoval(seller)).toEqual([draftKey]);
    expect(await shop.all('photoReleases')).toEqual([]);
  });

  test('an edit removes the cover that it drops, with its thumbnail', async () => {
    const seller = await shop.member();
    const keptKey = upload(seller);
    const photos = { photoKeys: [upload(seller), keptKey], thumbnailKey: upload(seller) };
    const item = await shop.item(seller, photos);
    await seller.call('items', 'edit', { itemId: item.id, photoKeys: [keptKey] });

    expect(await listKeysAfterRemoval(seller)).toEqual([keptKey]);
  });

  test('a deleted market loses its cover', async () => {
    const seller = await shop.influencer();
    await saveMarket(seller, upload(seller));
    await seller.call('wardrobes', 'dissolveMarket', { marketId: seller.id });

    expect(await listKeysAfterRemoval(seller)).toEqual([]);
  });

  test('a photo that two listings share stays until both are deleted', async () => {
    const seller = await shop.member();
    const photoKeys = [upload(seller)];
    const original = await shop.item(seller, { photoKeys });
    const copy = await shop.item(seller, { photoKeys });

    await deleteItem(seller, original.id);
    expect(await listKeysAfterRemoval(seller)).toEqual(photoKeys);
    await deleteItem(seller, copy.id);
    expect(await listKeysAfterRemoval(seller)).toEqual([]);
  });

  test('a reported avatar stays until the case has a new exhibit', async () => {
    const [member, reporter] = await shop.members(2);
    const operator = await shop.operator();
    const reportedKey = upload(member);
    await changeAvatar(member, reportedKey);
    await reportSeller(reporter, member);
    await changeAvatar(member, null);
    expect(await listKeysAfterRemoval(member)).toEqual([reportedKey]);

    const caseId = idOf('seller', member.id);
    await operator.call('admin', 'decideReport', { caseId, outcome: 'dismiss', reason: 'Fine' });
    await reportSeller(reporter, member, 'impersonation');
    expect(await listKeysAfterRemoval(member)).toEqual([]);
  });

  test('a removal that fails in the store is retried', async () => {
    const member = await shop.member();
    await changeAvatar(member, upload(member));
    await changeAvatar(member, null);
    shop.expectErrors(/Job failed/);
    media.remove.mockRejectedValueOnce(new Error('The media store is down'));
    expect(await listKeysAfterRemoval(member)).toHaveLength(1);

    await runJobsAfter(MINUTE);
    expect(listKeys(member.id)).toEqual([]);
  });

  test('a removal waits, with no error, until the store is connected', async () => {
    shop.ctx.media = undefined;
    onTestFinished(() => void (shop.ctx.media = media));
    const member = await shop.member();
    await changeAvatar(member, upload(member));
    await changeAvatar(member, null);
    expect(await listKeysAfterRemoval(member)).toHaveLength(1);

    shop.ctx.media = media;
    await runJobsAfter(DAY);
    expect(listKeys(member.id)).toEqual([]);
  });
});

describe('deleting an account', () => {
  test('removes the photos of its profile, markets, unsold listings and drafts', async () => {
    const member = await shop.influencer();
    await changeAvatar(member, upload(member));
    await changeCover(member, upload(member));
    await saveMarket(member, upload(member));
    await shop.item(member, uploadListingPhotos(member));
    upload(member);
    await deleteAccount(member);

    expect(await listKeysAfterRemoval(member)).toEqual([]);
  });

  test('keeps an order’s copy of a listing that is deleted', async () => {
    const seller = await shop.member();
    const { item } = await shop.order('cancelled', { seller, item: uploadListingPhotos(seller) });
    await deleteAccount(seller);

    expect(await listKeysAfterRemoval(seller)).toEqual([...item.photoKeys, item.thumbnailKey]);
  });

  test('keeps the evidence of both sides of a dispute', async () => {
    const { orderId, buyer, seller } = await shop.order('shipped');
    const [buyerKeys, sellerKeys] = [[upload(buyer)], [upload(seller)]];
    const fields = { orderId, note: 'See the photo.' };
    await buyer.call('orders', 'dispute', { ...fields, reason: 'other', photoKeys: buyerKeys });
    await seller.call('orders', 'addStatement', { ...fields, id: unique(), photoKeys: sellerKeys });
    const operator = await shop.operator();
    await operator.call('admin', 'resolveDispute', { orderId, outcome: 'refund', reason: 'Torn' });
    await deleteAccount(buyer);
    await deleteAccount(seller);

    expect(await listKeysAfterRemoval(buyer)).toEqual(buyerKeys);
    expect(listKeys(seller.id)).toEqual(sellerKeys);
  });

  test('keeps the evidence of a counterfeit report', async () => {
    const { orderId, buyer } = await shop.order('confirmed');
    const photoKeys = [upload(buyer)];
    await buyer.call('wardrobes', 'reportFake', { orderId, note: 'See the label.', photoKeys });
    await deleteAccount(buyer);

    expect(await listKeysAfterRemoval(buyer)).toEqual(photoKeys);
  });

  test('keeps the banners and prize photos of a former operator', async () => {
    const operator = await shop.operator();
    const [bannerKey, prizeKey] = [upload(operator), upload(operator)];
    await savePromotion(operator, bannerKey);
    await saveDraw(operator, prizeKey);
    await changeAvatar(operator, upload(operator));
    await shop.db.doc('users', operator.id).update({ role: 'member' });
    await deleteAccount(operator);

    expect(await listKeysAfterRemoval(operator)).toEqual([bannerKey, prizeKey]);
  });
});

test('a departure that was stored without `includesPhotos` has its photos removed', async () => {
  const departure = { id: unique(20), createdAt: shop.clock.now() };
  upload(departure);
  await shop.insert('departures', [departure]);
  await shop.backend.sweepHourly();

  expect(await listKeysAfterRemoval(departure)).toEqual([]);
});
