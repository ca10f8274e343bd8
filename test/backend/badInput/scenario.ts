import { after, DAY, idOf } from '@danchu/domain';
import type { Member } from '../../support/marketplace';
import { ADDRESS, LISTING, newBankAccount, newParcel } from '../../support/samples';
import { OPENING_TIME, type Shop } from '../../support/shop';

export type Caller = Pick<Member, 'call'>;
/** `name` is `<area>.<action>`. */
type Send = (caller: Caller, name: string, input?: object) => Promise<any>;

interface Scene {
  shop: Shop;
  send: Send;
  buyer: Member;
  seller: Member;
  operator: Member;
}

const NOW = OPENING_TIME.toISOString();
const TOMORROW = after(OPENING_TIME, DAY).toISOString();
const reason = 'Reason';

async function runAccountActions({ shop, send, seller }: Scene) {
  const email = 'new@danchu.test';
  await send(shop.signedOut, 'account.serverTime');
  await send(shop.signedOut, 'account.requestCode', { email });
  const [code] = /\d{6}/.exec(shop.mailsTo({ email })[0].text);
  await send(shop.signedOut, 'account.verifyCode', { email, code });

  const newcomer = await shop.newcomer();
  await send(newcomer, 'account.createProfile', { nickname: 'first', acceptTerms: true });
  await send(newcomer, 'account.changeNickname', { nickname: 'second' });
  await send(newcomer, 'account.changeAvatar', { avatarKey: shop.photo(newcomer) });
  await send(await shop.member(), 'account.deleteAccount');
  await send(seller, 'account.saveBankAccount', newBankAccount());
}

async function runItemActions({ shop, send, buyer, seller }: Scene) {
  const itemId = 'item';
  const key = shop.photo(seller);
  const evidence = { markedPhotos: [{ key, mark: 'flaw' }] };
  await send(seller, 'items.publish', { ...LISTING, id: itemId, photoKeys: [key], evidence });
  await send(seller, 'items.edit', { itemId, title: 'Coat', evidence });
  await send(buyer, 'items.like', { itemId });
  await send(buyer, 'items.unlike', { itemId });
  await send(shop.signedOut, 'items.search');
  await send(seller, 'wardrobes.pin', { itemId, pinned: true });
  await send(buyer, 'wardrobes.watchHold', { itemId });
  await send(seller, 'items.remove', { itemId: (await shop.item(seller)).id });
}

async function runWardrobeActions({ shop, send, buyer, seller }: Scene) {
  const influencerId = seller.id;
  await send(buyer, 'wardrobes.follow', { influencerId });
  await send(buyer, 'wardrobes.mute', { influencerId, muted: false });
  await send(buyer, 'wardrobes.markSeen', { influencerIds: [influencerId] });
  await send(buyer, 'wardrobes.unfollow', { influencerId });
  await send(buyer, 'wardrobes.block', { sellerId: seller.id });
  await send(buyer, 'wardrobes.unblock', { sellerId: seller.id });
  await send(buyer, 'wardrobes.markAllRead');
  await send(seller, 'wardrobes.editWardrobe');
  await send(shop.signedOut, 'wardrobes.findInfluencers');
}

async function runMarketActions({ shop, send, buyer, seller }: Scene) {
  const marketId = 'market';
  await send(seller, 'wardrobes.saveMarket', { id: marketId, title: 'Sale', opensAt: TOMORROW });
  await shop.item(seller, { marketId });
  await send(seller, 'wardrobes.announceMarket', { marketId });
  await send(buyer, 'wardrobes.setMarketReminder', { marketId, enabled: true });
  await send(seller, 'wardrobes.marketSales', { marketId });
  await send(seller, 'wardrobes.callOffMarket', { marketId });
  await send(seller, 'wardrobes.dissolveMarket', { marketId });
}

async function runOrderActions({ shop, send, buyer, seller, operator }: Scene) {
  const { id: itemId, price, shippingFee } = await shop.item(seller);
  const { orderId } = await send(buyer, 'orders.reserve', { itemId, price, shippingFee });
  const { payUrl } = await send(buyer, 'orders.pay', { orderId, address: ADDRESS });
  await shop.settlePayment(payUrl);
  await send(buyer, 'orders.checkPayment', { orderId });
  await send(buyer, 'orders.askToCancel', { orderId });
  await send(seller, 'wardrobes.exportParcels');
  await send(seller, 'orders.ship', { orderId, ...newParcel() });
  await send(buyer, 'orders.markDelivered', { orderId });
  await send(buyer, 'orders.confirm', { orderId });

  const photoKeys = [shop.photo(buyer)];
  await send(buyer, 'wardrobes.writeReview', { orderId, rating: 5, asDescribed: true });
  await send(seller, 'wardrobes.answerReview', { reviewId: orderId, text: 'Thanks' });
  await send(buyer, 'wardrobes.reportFake', { orderId, note: 'Fake', photoKeys });
  await send(operator, 'admin.retryPayout', { orderId });

  const unpaid = await shop.order('pending_payment', { buyer, seller });
  await send(buyer, 'orders.cancel', { orderId: unpaid.orderId });
}

async function runDisputeActions({ shop, send, buyer, seller, operator }: Scene) {
  const { orderId } = await shop.order('paid', { buyer, seller });
  await send(buyer, 'orders.dispute', { orderId, reason: 'other' });
  await send(buyer, 'orders.withdrawDispute', { orderId });
  await seller.call('orders', 'ship', { orderId, ...newParcel() });
  await buyer.call('orders', 'dispute', { orderId, reason: 'other' });

  const ruling = { orderId, outcome: 'refund', reason, returnFirst: true };
  await send(seller, 'orders.addStatement', { orderId, id: 'statement', note: 'Note' });
  await send(operator, 'admin.resolveDispute', ruling);
  await send(seller, 'orders.giveReturnAddress', { orderId, address: ADDRESS });
  await send(buyer, 'orders.shipReturn', { orderId, ...newParcel() });
  await send(seller, 'orders.receiveReturn', { orderId });

  const disputed = await shop.order('disputed', { buyer, seller });
  await send(seller, 'orders.acceptRefund', { orderId: disputed.orderId, returnAddress: ADDRESS });
}

async function runModerationActions({ shop, send, buyer, operator }: Scene) {
  const member = await shop.member();
  const claim = { socialHandle: '@mina', followerClaim: 100 };
  const { applicationId } = await send(member, 'wardrobes.apply', claim);
  await send(operator, 'admin.decideApplication', { applicationId, approve: true });
  await send(operator, 'admin.revokeInfluencer', { userId: member.id, reason });

  const sellerId = member.id;
  const caseId = idOf('seller', sellerId);
  const report = { subject: 'seller', subjectId: sellerId, reason: 'abusive' };
  await send(buyer, 'wardrobes.report', report);
  await send(operator, 'admin.decideReport', { caseId, outcome: 'suspend', reason });
  await send(operator, 'admin.decideSuspension', { sellerId, outcome: 'reinstate', reason });
}

async function runEventActions({ send, buyer, operator }: Scene) {
  const promotion = { id: 'promotion', title: 'Spring', kind: 'coupon', active: true };
  const terms = { value: 1_000, valueType: 'amount', startsAt: NOW, endsAt: TOMORROW };
  await send(operator, 'admin.savePromotion', { ...promotion, ...terms });
  await send(buyer, 'events.claimCoupon', { promotionId: promotion.id });

  const drawId = 'draw';
  const prize = { title: 'Coat', prizeDescription: 'Wool', photoKeys: [], winnersCount: 1 };
  const draw = { ...prize, id: drawId, opensAt: NOW, closesAt: TOMORROW };
  await send(operator, 'admin.saveDraw', draw);
  await send(buyer, 'events.enter', { drawId });
  await send(operator, 'admin.closeDraw', { drawId });
  await send(operator, 'admin.runDraw', { drawId });
  const orderId = idOf(buyer.id, drawId);
  await send(buyer, 'orders.givePrizeAddress', { orderId, address: ADDRESS });
}

async function runOperationActions({ shop, send, operator }: Scene) {
  await send(operator, 'admin.saveHoliday', { day: '2028-01-01', name: '신정' });
  await send(operator, 'admin.removeHoliday', { day: '2027-01-01' });
  await send(operator, 'admin.previewHolidays', { text: '2028-03-01,삼일절' });
  await send(operator, 'admin.importHolidays', { text: '2028-03-01,삼일절' });
  await send(operator, 'admin.releasePayouts');
  await send(operator, 'admin.reconcile', { day: '2026-05-11' });
  const [job] = await shop.all('jobs');
  await send(operator, 'admin.retryJob', { jobId: job.id });
}

/** Passes each action of the contract to `send` once, in a state in which it succeeds. */
export async function runEveryAction(shop: Shop, send: Send) {
  const [buyer, seller, operator] = await Promise.all([
    shop.member(),
    shop.influencer(),
    shop.operator(),
  ]);
  const scene = { shop, send, buyer, seller, operator };
  await runAccountActions(scene);
  await runItemActions(scene);
  await runWardrobeActions(scene);
  await runMarketActions(scene);
  await runOrderActions(scene);
  await runDisputeActions(scene);
  await runModerationActions(scene);
  await runEventActions(scene);
  await runOperationActions(scene);
}
