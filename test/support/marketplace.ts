import type { Call } from '@danchu/dev/src/calls';
import type { Settlement } from '@danchu/dev/src/standIns/gateway/gateway';
import {
  type CollectionName,
  type Collections,
  type Item,
  type Locale,
  type OrderState,
  type Purchase,
  type Role,
} from '@danchu/domain';
import { newItem } from '@danchu/domain/src/indexing';
import type { Database } from '@danchu/functions/core/database';
import { buildSearchEntries } from '@danchu/functions/services/search/entries';
import type { Auth } from 'firebase-admin/auth';
import { ADDRESS, LISTING, newBankAccount, newParcel, unique } from './samples';

export interface Member {
  id: string;
  email: string;
  nickname: string;
  call: Call;
}

interface MemberOptions {
  role?: Role;
  nickname?: string;
  email?: string;
  locale?: Locale;
  /** Gives the member a verified bank account. */
  bank?: boolean;
  /** Gives the member a default address. */
  address?: boolean;
}

interface OrderOptions {
  buyer?: Member;
  seller?: Member;
  /** Fields of the item to publish, or with `seller`, an item of theirs. */
  item?: Partial<Item>;
  couponId?: string;
}

const BATCH_SIZE = 500;

const STEPS_TO = {
  pending_payment: [],
  cancelled: ['letGo'],
  paid: ['pay'],
  refunded: ['pay', 'sellerCancels'],
  shipped: ['pay', 'ship'],
  delivered: ['pay', 'ship', 'markDelivered'],
  confirmed: ['pay', 'ship', 'confirm'],
  disputed: ['pay', 'ship', 'dispute'],
} as const satisfies Record<OrderState, string[]>;

/** Sets scenes through the product's own calls, for backend and browser tests alike. */
export abstract class Marketplace {
  abstract readonly db: Database;
  abstract readonly auth: Auth;
  /** The language of a member's notices, unless the test names one. */
  protected abstract readonly locale: Locale;
  abstract callAs(uid: string | null): Call;
  abstract photo(owner: { id: string }): string | Promise<string>;
  abstract settlePayment(payUrl: string, settlement?: Settlement): Promise<void>;

  get signedOut() {
    return { call: this.callAs(null) };
  }

  /** Someone who has signed in and has no profile yet. */
  async newcomer(email = `${unique()}@danchu.test`) {
    const { uid } = await this.auth.createUser({ email, emailVerified: true });
    return { id: uid, email, call: this.callAs(uid) };
  }

  async member(options: MemberOptions = {}): Promise<Member> {
    const { role = 'member', nickname = `m${unique()}`, locale = this.locale } = options;
    const person = await this.newcomer(options.email);
    await person.call('account', 'createProfile', { nickname, acceptTerms: true, locale });
    if (role !== 'member') {
      const { createdAt: verifiedAt } = await this.get('users', person.id);
      const badge = { platform: 'instagram', handle: `h${unique()}`, verifiedAt } as const;
      const verified = role === 'influencer' ? badge : null;
      await this.db.doc('users', person.id).update({ role, verified });
    }
    if (options.bank) await person.call('account', 'saveBankAccount', newBankAccount());
    if (options.address) await this.addAddress(person);
    return { ...person, nickname };
  }

  addAddress(member: { id: string }) {
    const address = { ...ADDRESS, id: unique(), userId: member.id, isDefault: true };
    return this.insert('addresses', [address]);
  }

  influencer(options: MemberOptions = {}) {
    return this.member({ ...options, role: 'influencer' });
  }

  operator(options: MemberOptions = {}) {
    return this.member({ ...options, role: 'admin' });
  }

  async item(seller: Member, fields: Record<string, unknown> = {}): Promise<Item> {
    const photoKeys = fields.photoKeys ?? [await this.photo(seller)];
    const listing = { id: unique(20), ...LISTING, ...fields, photoKeys };
    await seller.call('items', 'publish', listing);
    return this.get('items', listing.id);
  }

  async reserve(buyer: Member, { id: itemId, price, shippingFee }: Item): Promise<string> {
    return (await buyer.call('orders', 'reserve', { itemId, price, shippingFee })).orderId;
  }

  /** Taps Pay, then approves or declines at the gateway, which sends its signed webhook. */
  async pay(buyer: Member, orderId: string, options: Settlement & { couponId?: string } = {}) {
    const { couponId, ...settlement } = options;
    const { payUrl } = await buyer.call('orders', 'pay', { orderId, address: ADDRESS, couponId });
    if (payUrl) await this.settlePayment(payUrl, settlement);
  }

  /** A new order, taken to that state by the shortest way. */
  async order(state: OrderState, options: OrderOptions = {}) {
    const [buyer, seller] = await Promise.all([
      options.buyer ?? this.member(),
      options.seller ?? this.member({ bank: true }),
    ]);
    const item = options.item?.sellerId
      ? (options.item as Item)
      : await this.item(seller, options.item);
    const orderId = await this.reserve(buyer, item);
    const parcel = newParcel();
    const complaint = { reason: 'not_as_described', note: '사진에 없던 얼룩이 있어요.' };
    const steps = {
      letGo: () => buyer.call('orders', 'cancel', { orderId }),
      pay: () => this.pay(buyer, orderId, { couponId: options.couponId }),
      sellerCancels: () => seller.call('orders', 'cancel', { orderId }),
      ship: () => seller.call('orders', 'ship', { orderId, ...parcel }),
      markDelivered: () => buyer.call('orders', 'markDelivered', { orderId }),
      confirm: () => buyer.call('orders', 'confirm', { orderId }),
      dispute: () => buyer.call('orders', 'dispute', { orderId, ...complaint }),
    };
    for (const step of STEPS_TO[state]) await steps[step]();

    const order = (await this.get('orders', orderId)) as Purchase;
    if (order.state !== state) throw new Error(`The order is ${order.state}, not ${state}`);
    return { orderId, order, item, buyer, seller, parcel };
  }

  async get<Name extends CollectionName>(name: Name, id: string): Promise<Collections[Name]> {
    const document = await this.db.find(name, id);
    if (!document) throw new Error(`There is no ${name}/${id}`);
    return document;
  }

  /** The documents whose fields equal the given ones. */
  all<Name extends CollectionName>(name: Name, equal: Record<string, unknown> = {}) {
    let query: FirebaseFirestore.Query<Collections[Name]> = this.db.collection(name);
    for (const [field, value] of Object.entries(equal)) query = query.where(field, '==', value);
    return this.db.list(query);
  }

  /** Writes documents under their `id`, past the services. */
  async insert(name: CollectionName, documents: { id: string }[]) {
    for (let start = 0; start < documents.length; start += BATCH_SIZE) {
      const batch = this.db.firestore.batch();
      for (const document of documents.slice(start, start + BATCH_SIZE)) {
        batch.set(this.db.firestore.collection(name).doc(document.id), document);
      }
      await batch.commit();
    }
  }

  /** Also stores the items' search entries, without which a search for several words misses them. */
  async insertSearchableItems(items: Item[]) {
    await this.insert('items', items);
    await this.insert('searchEntries', items.flatMap(buildSearchEntries));
  }

  /** Copies of one real member, with no Auth user or nickname claim of their own. */
  async members(count: number): Promise<Member[]> {
    const first = await this.member();
    const user = await this.get('users', first.id);
    const account = await this.get('accounts', first.id);
    const copies = Array.from({ length: count - 1 }, () => {
      const id = unique(20);
      return { id, email: `${id}@danchu.test`, nickname: `m${unique()}`, call: this.callAs(id) };
    });
    const users = copies.map(({ id, nickname }) => ({ ...user, id, authId: id, nickname }));
    const accounts = copies.map(({ id, email }) => ({ ...account, id, email }));
    await Promise.all([this.insert('users', users), this.insert('accounts', accounts)]);
    return [first, ...copies];
  }

  /** Variations on one published item, newest first. */
  async items(seller: Member, count: number, vary = (_index: number): Partial<Item> => ({})) {
    const first = await this.item(seller);
    const items = Array.from({ length: count }, (_, index) => {
      const listedAt = new Date(first.listedAt.getTime() - index);
      const id = index === 0 ? first.id : unique(20);
      const own = vary(index);
      return { ...newItem({ id, sellerId: seller.id }, { ...first, ...own }, listedAt), ...own };
    });
    await this.insert('items', items);
    return items;
  }
}
