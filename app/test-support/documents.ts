import { after, DAY, EMPTY_RECORD, EMPTY_WARDROBE, listingSchema } from '@danchu/domain';
import { newItem } from '@danchu/domain/src/indexing';
import * as v from 'valibot';

const now = new Date();
const tomorrow = after(now, DAY);

const address = {
  recipient: '김하늘',
  phone: '010-1234-5678',
  postcode: '04524',
  line1: '서울 중구 세종대로 110',
  line2: '',
};

const createUser = (id: string, role: string) => ({
  id,
  nickname: id,
  role,
  avatarKey: null,
  bio: '',
  followerCount: 0,
  verified: null,
  record: EMPTY_RECORD,
  wardrobe: EMPTY_WARDROBE,
  createdAt: now,
});

function createItem(id: string, sellerId: string, title: string) {
  const listing = v.parse(listingSchema, {
    title,
    category: 'vintage',
    brand: 'Burberry',
    size: 'M',
    condition: 'good',
    price: 80_000,
    shippingFee: 0,
    photoKeys: [`${sellerId}/front`, `${sellerId}/back`],
  });
  return newItem({ id, sellerId }, listing, now);
}

const coat = createItem('coat', 'seller', 'Trench coat');

const unpaidOrder = {
  id: 'unpaid',
  kind: 'purchase',
  state: 'pending_payment',
  buyerId: 'me',
  sellerId: 'seller',
  itemId: coat.id,
  listing: coat,
  itemPrice: coat.price,
  shippingFee: 0,
  discount: 0,
  total: coat.price,
  paymentId: null,
  wasPaid: false,
  holdEndsAt: tomorrow,
  timeline: [{ event: 'reserve', by: 'buyer', happenedAt: now }],
  createdAt: now,
};

const shippedOrder = {
  ...unpaidOrder,
  id: 'shipped',
  state: 'shipped',
  wasPaid: true,
  addressSnapshot: address,
  carrier: 'cj',
  trackingNo: '123456789012',
  shippedAt: now,
  autoConfirmAt: after(now, 7 * DAY),
};

/** A small database by collection. The signed-in user has the id `me` and the given `role`. */
export const createDocuments = (role: string): Record<string, any[]> => ({
  users: [createUser('me', role), createUser('seller', 'influencer')],
  accounts: [
    {
      id: 'me',
      email: 'me@danchu.example',
      locale: 'en',
      silencedTopics: [],
      followedIds: [],
      blockedIds: [],
    },
  ],
  addresses: [{ ...address, id: 'home', userId: 'me', isDefault: true }],
  items: [coat, createItem('scarf', 'me', 'Wool scarf')],
  orders: [unpaidOrder, shippedOrder, { ...shippedOrder, id: 'others', buyerId: 'buyer' }],
  markets: [
    {
      id: 'spring',
      sellerId: 'me',
      title: 'Spring market',
      note: '',
      coverKey: null,
      itemIds: [],
      state: 'announced',
      featured: true,
      opensAt: tomorrow,
    },
  ],
  draws: [
    {
      id: 'bag',
      title: 'Leather bag',
      prizeDescription: '',
      photoKeys: ['seller/bag'],
      winnersCount: 1,
      entrantCount: 0,
      state: 'open',
      opensAt: now,
      closesAt: tomorrow,
    },
  ],
  promotions: [
    {
      id: 'welcome',
      title: 'Welcome coupon',
      kind: 'coupon',
      value: 5_000,
      valueType: 'amount',
      active: true,
      startsAt: now,
      endsAt: tomorrow,
    },
  ],
});
