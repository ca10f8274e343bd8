import { MAX_QUERY_LIMIT, NOTICE_TOPICS } from '@danchu/domain';
import { beforeAll, expect, test } from 'vitest';
import { ADDRESS } from '../support/samples';
import { EVERYONE, setUpClients } from './clients';

const { storeDocument, whoCan, getAsOwner } = setUpClients();
const DENIED = { code: 'permission-denied' };
const address = { ...ADDRESS, id: 'a1', userId: 'owner', isDefault: true };

beforeAll(async () => {
  await storeDocument('accounts/owner', { locale: 'ko', silencedTopics: [] });
  await storeDocument('addresses/a1', address);
  await storeDocument('notifications/n1', { userId: 'owner', read: false });
  await storeDocument('items/i1', {
    sellerId: 'owner',
    listed: true,
    price: 50_000,
    state: 'sold',
  });
  await storeDocument('orders/o1', { buyerId: 'owner', state: 'pending_payment' });
  await storeDocument('payouts/o1', { sellerId: 'owner', state: 'held' });
  await storeDocument('reviews/o1', { buyerId: 'owner', sellerId: 'stranger', listed: true });
  await storeDocument('influencerApplications/owner_1', { userId: 'owner', state: 'pending' });
});

test.each([
  ['users/owner', { bio: '90년대 데님을 모아요.' }],
  ['users/owner', { avatarKey: 'owner/photo.jpg' }],
  ['accounts/owner', { locale: 'en', silencedTopics: [...NOTICE_TOPICS] }],
  ['addresses/a1', { line2: '', isDefault: false }],
  ['notifications/n1', { read: true }],
])('only the owner of %s can write %j', async (path, fields) => {
  expect(await whoCan.update(path, fields)).toEqual(['owner']);
});

test.each([
  ['users/owner', { role: 'admin' }],
  ['users/owner', { role: 'influencer' }],
  ['users/owner', { nickname: '단추' }],
  ['users/owner', { followerCount: 10_000 }],
  ['users/owner', { verified: { platform: 'instagram', handle: 'famous' } }],
  ['users/owner', { 'record.completedSales': 100 }],
  ['users/owner', { 'record.payoutAccountVerified': true }],
  ['users/owner', { 'record.suspended': false }],
  ['users/owner', { bio: 7 }],
  ['users/owner', { avatarKey: 'stranger/photo.jpg' }],
  ['users/owner', { avatarKey: 'https://example.com/a.jpg' }],
  ['accounts/owner', { email: 'other@example.com' }],
  ['accounts/owner', { followedIds: ['stranger'] }],
  ['accounts/owner', { locale: 'fr' }],
  ['accounts/owner', { silencedTopics: ['everything'] }],
  ['addresses/a1', { userId: 'stranger' }],
  ['addresses/a1', { phone: '=1+1' }],
  ['addresses/a1', { recipient: '' }],
  ['notifications/n1', { read: 'yes' }],
  ['items/i1', { price: 1_000 }],
  ['items/i1', { likeCount: 999 }],
  ['items/i1', { state: 'active' }],
  ['items/i1', { pledgedAt: null, 'evidence.boughtFrom': 'Paris' }],
  ['orders/o1', { state: 'paid' }],
  ['payouts/o1', { state: 'scheduled' }],
  ['reviews/o1', { rating: 5 }],
  ['influencerApplications/owner_1', { state: 'approved' }],
])('no client can give %s %j', async (path, fields) => {
  expect(await whoCan.update(path, fields)).toEqual([]);
});

test('text past its limit is refused', async () => {
  const long = 'a'.repeat(2_000);
  expect(await whoCan.update('users/owner', { bio: long })).toEqual([]);
  expect(await whoCan.update('addresses/a1', { line1: long })).toEqual([]);
});

test('a member adds an address only for themselves', async () => {
  expect(await whoCan.set('addresses/a2', { ...address, id: 'a2' })).toEqual(['owner']);
});

test('an address may omit its id and second line', async () => {
  const { id: _id, line2: _line2, ...requiredFields } = address;
  expect(await whoCan.set('addresses/a3', requiredFields)).toEqual(['owner']);
});

test.each(['password', 'anonymous'])('a %s session counts as signed out', async (provider) => {
  await expect(getAsOwner('accounts/owner', provider)).rejects.toMatchObject(DENIED);
});

test('only its owner learns that a document with a composite id is missing', async () => {
  expect(await whoCan.get('follows/owner_nobody')).toEqual(['owner']);
});

test('a uid that is a prefix of another gives no access to the other’s documents', async () => {
  await storeDocument('coupons/owner_2_spring', { userId: 'owner_2' });
  expect(await whoCan.get('coupons/owner_2_spring')).toEqual([]);
});

test('a member lists only the orders that wait on them', async () => {
  expect(await whoCan.list('orders', { waitsOn: 'owner' })).toEqual(['owner', 'operator']);
});

test('the catalogue is public in pages only', async () => {
  expect(await whoCan.list('items', { listed: true }, MAX_QUERY_LIMIT)).toEqual(EVERYONE);
  expect(await whoCan.list('items', { listed: true }, MAX_QUERY_LIMIT + 1)).toEqual(['operator']);
});

test('an operator who loses the role loses access at once', async () => {
  await storeDocument('users/operator', { role: 'member' });
  expect(await whoCan.get('orders/o1')).toEqual(['owner']);
});
