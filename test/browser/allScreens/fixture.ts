import {
  after,
  before,
  DAY,
  dayOf,
  HOUR,
  MAX_MARKET_DAYS_AHEAD,
  MAX_WINNERS,
  type OrderState,
} from '@danchu/domain';
import type { Member } from '../../support/marketplace';
import { newBankAccount, unique } from '../../support/samples';
import type { StackShop } from '../../support/stackShop';
import {
  BIO,
  createNickname,
  EVENT_TITLE,
  HANDLE,
  LONGEST_ADDRESS,
  LONGEST_LISTING,
  LONGEST_WARDROBE,
  MARKET_TITLE,
  PARAGRAPH,
  repeatToLength,
} from './longestValues';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createSeller(shop: StackShop) {
  const seller = await shop.influencer({ nickname: createNickname('을지로빈티지') });
  const holderName = repeatToLength('남궁하늘', 40);
  await seller.call('account', 'saveBankAccount', { ...newBankAccount(), holderName });
  await seller.call('wardrobes', 'editWardrobe', LONGEST_WARDROBE);
  await shop.db.doc('users', seller.id).update({ bio: BIO, 'verified.handle': HANDLE });
  return seller;
}

async function createBuyer(shop: StackShop, seller: Member) {
  const buyer = await shop.member({ nickname: createNickname('하늘색니트') });
  const address = { ...LONGEST_ADDRESS, id: unique(), userId: buyer.id, isDefault: true };
  await shop.insert('addresses', [address]);
  await buyer.call('wardrobes', 'follow', { influencerId: seller.id });
  await buyer.call('wardrobes', 'apply', { socialHandle: HANDLE, followerClaim: 1_000_000_000 });
  return buyer;
}

async function createOrders(shop: StackShop, buyer: Member, seller: Member) {
  async function createOrder(state: OrderState) {
    const item = await shop.item(seller, LONGEST_LISTING);
    const { orderId, order } = await shop.order(state, { buyer, seller, item });
    if (order.addressSnapshot) {
      await shop.db.doc('orders', orderId).update({ addressSnapshot: LONGEST_ADDRESS });
    }
    return orderId;
  }

  const reviewed = await createOrder('confirmed');
  const review = { orderId: reviewed, rating: 4, asDescribed: false, text: PARAGRAPH };
  await buyer.call('wardrobes', 'writeReview', review);
  return {
    reviewed,
    confirmed: await createOrder('confirmed'),
    disputed: await createOrder('disputed'),
    shipped: await createOrder('shipped'),
    paid: await createOrder('paid'),
    unpaid: await createOrder('pending_payment'),
  };
}

async function createMarket(shop: StackShop, seller: Member, now: Date) {
  const marketId = unique(20);
  await seller.call('wardrobes', 'saveMarket', {
    id: marketId,
    title: MARKET_TITLE,
    note: PARAGRAPH,
    opensAt: after(now, MAX_MARKET_DAYS_AHEAD * DAY).toISOString(),
  });
  const marketItem = await shop.item(seller, { ...LONGEST_LISTING, marketId });
  await seller.call('wardrobes', 'announceMarket', { marketId });
  return { marketId, marketItemId: marketItem.id };
}

async function createClaimedPromotion(operator: Member, buyer: Member, now: Date) {
  const promotionId = unique(20);
  await operator.call('admin', 'savePromotion', {
    id: promotionId,
    title: EVENT_TITLE,
    kind: 'coupon',
    value: 10_000_000,
    valueType: 'amount',
    startsAt: before(now, HOUR).toISOString(),
    endsAt: after(now, 30 * DAY).toISOString(),
    active: true,
  });
  await buyer.call('events', 'claimCoupon', { promotionId });
  return promotionId;
}

async function createEnteredDraw(operator: Member, buyer: Member, now: Date) {
  const drawId = unique(20);
  await operator.call('admin', 'saveDraw', {
    id: drawId,
    title: EVENT_TITLE,
    prizeDescription: PARAGRAPH,
    photoKeys: [],
    winnersCount: MAX_WINNERS,
    opensAt: before(now, HOUR).toISOString(),
    closesAt: after(now, 30 * DAY).toISOString(),
  });
  await buyer.call('events', 'enter', { drawId });
  return drawId;
}

async function createWonDraw(operator: Member, buyer: Member, now: Date) {
  const drawId = await createEnteredDraw(operator, buyer, now);
  await operator.call('admin', 'closeDraw', { drawId });
  await operator.call('admin', 'runDraw', { drawId });
  return drawId;
}

async function createSuspendedSeller(shop: StackShop, operator: Member, buyer: Member) {
  const { id: subjectId } = await shop.member({ nickname: createNickname('수상한판매자') });
  await buyer.call('wardrobes', 'report', { subject: 'seller', subjectId, reason: 'counterfeit' });
  const [reportCase] = await shop.all('reportCases', { subjectId });
  await operator.call('admin', 'decideReport', {
    caseId: reportCase.id,
    outcome: 'suspend',
    reason: PARAGRAPH,
  });
  return shop.get('users', subjectId);
}

/** Inserted directly, because the services write one only after a gateway fault. */
function insertFailingJob(shop: StackShop, orderId: string, now: Date) {
  const job = {
    id: unique(20),
    kind: 'order_deadline',
    lane: 'money',
    payload: { id: orderId },
    runAt: after(now, HOUR),
    running: false,
    attempts: 120,
    failures: 120,
    lastError: 'Gateway request timed out',
    cursor: null,
    createdAt: now,
    expiresAt: null,
  };
  return shop.insert('jobs', [job]);
}

async function insertReconciliation(shop: StackShop, orderId: string, now: Date) {
  const amounts = { inLedger: 50_050_000, atGateway: null };
  const reconciliation = {
    id: dayOf(now),
    day: dayOf(now),
    movementCount: 12_345,
    differences: [{ kind: 'refund', reference: unique(32), orderId, ...amounts }],
    differenceCount: 1,
    checkedAt: now,
  };
  await shop.insert('reconciliations', [reconciliation]);
  return reconciliation.id;
}

/** Data for every screen, with the longest names, titles and prices that the schemas accept. */
export async function createFixture(shop: StackShop) {
  const now = await shop.now();
  const operator = await shop.operator({ nickname: createNickname('정다온') });
  const seller = await createSeller(shop);
  const buyer = await createBuyer(shop, seller);
  const orderIds = await createOrders(shop, buyer, seller);
  const market = await createMarket(shop, seller, now);
  const promotionId = await createClaimedPromotion(operator, buyer, now);
  const openDrawId = await createEnteredDraw(operator, buyer, now);
  const wonDrawId = await createWonDraw(operator, buyer, now);

  const suspendedSeller = await createSuspendedSeller(shop, operator, buyer);
  await buyer.call('wardrobes', 'block', { sellerId: suspendedSeller.id });

  const { id: itemId } = await shop.item(seller, LONGEST_LISTING);
  await buyer.call('items', 'like', { itemId });
  await buyer.call('wardrobes', 'report', {
    subject: 'item',
    subjectId: itemId,
    reason: 'off_platform',
    note: PARAGRAPH,
  });

  await shop.settle();
  await shop.db.doc('users', seller.id).update({ followerCount: 1_234_567 });
  await insertFailingJob(shop, orderIds.paid, now);
  const reconciliationDay = await insertReconciliation(shop, orderIds.paid, now);

  return {
    buyer,
    seller,
    operator,
    suspendedSeller,
    itemId,
    orderIds,
    ...market,
    promotionId,
    openDrawId,
    wonDrawId,
    reconciliationDay,
  };
}
