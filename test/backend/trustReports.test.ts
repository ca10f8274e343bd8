import { DAY, MINUTE, type ReportOutcome, type ReportSubject } from '@danchu/domain';
import { forgetMember } from '@danchu/functions/services/trust/forget';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
let operator: Member;
beforeAll(async () => {
  operator = await shop.operator();
});

const report = (member: Member, subject: ReportSubject, subjectId: string, note = '') =>
  member.call('wardrobes', 'report', { subject, subjectId, reason: 'misleading', note });
const decide = (caseId: string, outcome: ReportOutcome, judge = operator) =>
  judge.call('admin', 'decideReport', { caseId, outcome, reason: 'Against the rules' });
const totalsOf = async ({ id }: Member) => (await shop.get('users', id)).record.reviews;

async function reviewedOrder() {
  const scene = await shop.order('confirmed');
  const review = { orderId: scene.orderId, rating: 4, asDescribed: true, text: '좋아요' };
  await scene.buyer.call('wardrobes', 'writeReview', review);
  return { ...scene, review };
}

describe('a review', () => {
  test('comes only from the buyer, once the order is confirmed', async () => {
    const { orderId, buyer, seller } = await shop.order('shipped');
    const review = { orderId, rating: 5, asDescribed: true };
    expect(await refusalOf(buyer.call('wardrobes', 'writeReview', review))).toEqual({
      code: 'order_not_confirmed',
    });
    await buyer.call('orders', 'confirm', { orderId });
    for (const other of [seller, operator]) {
      expect(await refusalOf(other.call('wardrobes', 'writeReview', review))).toEqual({
        code: 'not_allowed',
      });
    }
  });

  test('counts once, and takes one answer, from the seller', async () => {
    const { orderId, buyer, seller, review } = await reviewedOrder();
    await buyer.call('wardrobes', 'writeReview', review);
    const changed = buyer.call('wardrobes', 'writeReview', { ...review, rating: 1 });
    expect(await refusalOf(changed)).toEqual({ code: 'already_reviewed' });
    expect(await totalsOf(seller)).toEqual({ count: 1, stars: 4, asDescribed: 1 });

    const answer = (member: Member, text: string) =>
      member.call('wardrobes', 'answerReview', { reviewId: orderId, text });
    expect(await refusalOf(answer(buyer, 'Thanks'))).toEqual({ code: 'not_allowed' });
    await answer(seller, 'Thanks');
    await answer(seller, 'Thanks');
    expect(await refusalOf(answer(seller, 'And more'))).toEqual({ code: 'already_answered' });
  });

  test('survives the removal of its answer, and leaves the totals when hidden', async () => {
    const { orderId, buyer, seller } = await reviewedOrder();
    await seller.call('wardrobes', 'answerReview', { reviewId: orderId, text: 'Rude words' });
    await report(buyer, 'review', orderId);
    await decide(`review_${orderId}`, 'remove_answer');
    expect(await shop.get('reviews', orderId)).toMatchObject({
      listed: true,
      answer: { text: null },
    });

    await report(seller, 'review', orderId);
    await decide(`review_${orderId}`, 'hide');
    await decide(`review_${orderId}`, 'hide');
    expect((await shop.get('reviews', orderId)).hiddenReason).toBe('Against the rules');
    expect(await totalsOf(seller)).toEqual({ count: 0, stars: 0, asDescribed: 0 });
  });

  test('loses its name when the buyer leaves, and goes when the seller does', async () => {
    const { orderId, buyer, seller } = await reviewedOrder();
    await forgetMember(shop.ctx, buyer.id);
    expect(await shop.get('reviews', orderId)).toMatchObject({
      buyerId: null,
      buyerNickname: null,
    });
    await forgetMember(shop.ctx, seller.id);
    expect(await shop.all('reviews', { sellerId: seller.id })).toEqual([]);
  });
});

describe('reports', () => {
  test('group by subject, count each member once, and a repeat does not reopen a dismissed case', async () => {
    const [seller, first, second] = (await shop.members(3)) as [Member, Member, Member];
    const { id } = await shop.item(seller);
    const caseId = `item_${id}`;
    expect(await refusalOf(report(seller, 'item', id))).toEqual({ code: 'cannot_report_self' });
    await report(first, 'item', id);
    await report(first, 'item', id, 'The size is wrong too');
    await report(second, 'item', id);
    expect(await shop.get('reportCases', caseId)).toMatchObject({ state: 'open', reportCount: 2 });

    await decide(caseId, 'dismiss');
    await report(second, 'item', id);
    expect(await refusalOf(decide(caseId, 'hide'))).toEqual({ code: 'already_decided' });

    shop.clock.advance(MINUTE);
    await report(second, 'item', id, 'Now it asks for a bank transfer');
    expect(await shop.get('reportCases', caseId)).toMatchObject({ state: 'open', reportCount: 1 });
    await decide(caseId, 'hide');
    expect(await shop.get('items', id)).toMatchObject({ state: 'hidden', listed: false });
  });

  test('are never judged by an operator who is the seller or the buyer', async () => {
    const { orderId, item, seller } = await shop.order('confirmed', { buyer: operator });
    const photoKeys = [shop.photo(operator)];
    await operator.call('wardrobes', 'reportFake', { orderId, note: 'Wrong serial', photoKeys });
    await report(seller, 'seller', operator.id);

    expect(await refusalOf(decide(`item_${item.id}`, 'suspend'))).toEqual({ code: 'own_case' });
    expect(await refusalOf(decide(`seller_${operator.id}`, 'dismiss'))).toEqual({
      code: 'own_case',
    });

    await decide(`item_${item.id}`, 'suspend', await shop.operator());
    const ban = { sellerId: seller.id, outcome: 'ban', reason: 'Fake' } as const;
    expect(await refusalOf(operator.call('admin', 'decideSuspension', ban))).toEqual({
      code: 'own_case',
    });
  });

  test('of a fake need the buyer’s own photos, come within 30 days, and refund nothing', async () => {
    const early = await shop.order('confirmed');
    const { buyer, seller } = early;
    const late = await shop.order('confirmed', { buyer, seller });
    const reportFake = (orderId: string, owner = buyer) =>
      buyer.call('wardrobes', 'reportFake', {
        orderId,
        note: 'Fake',
        photoKeys: [shop.photo(owner)],
      });

    expect(await refusalOf(reportFake(early.orderId, seller))).toEqual({ code: 'photo_not_yours' });
    shop.clock.advance(30 * DAY - 1);
    await reportFake(early.orderId);
    shop.clock.advance(1);
    await reportFake(early.orderId);
    expect(await refusalOf(reportFake(late.orderId))).toEqual({
      code: 'fake_report_too_late',
      days: 30,
    });

    expect(await shop.all('reportCases', { sellerId: seller.id })).toMatchObject([
      { orderId: early.orderId, reportCount: 1, reasons: ['counterfeit'] },
    ]);
    expect((await shop.get('orders', early.orderId)).state).toBe('confirmed');
  });
});

test('blocking a seller ends the follow, and can be undone', async () => {
  const [member, { id: sellerId }] = await Promise.all([shop.member(), shop.influencer()]);
  await member.call('wardrobes', 'follow', { influencerId: sellerId });
  await member.call('wardrobes', 'block', { sellerId });
  await member.call('wardrobes', 'block', { sellerId });
  expect(await shop.get('accounts', member.id)).toMatchObject({
    blockedIds: [sellerId],
    followedIds: [],
  });

  await member.call('wardrobes', 'unblock', { sellerId });
  expect((await shop.get('accounts', member.id)).blockedIds).toEqual([]);
});

test('a counterfeit dispute that the seller refunds opens a report case', async () => {
  const { orderId, item, buyer, seller } = await shop.order('shipped');
  await buyer.call('orders', 'dispute', { orderId, reason: 'counterfeit', note: '각인이 달라요.' });
  await seller.call('orders', 'acceptRefund', { orderId });

  expect(await shop.all('reportCases', { subjectId: item.id })).toMatchObject([
    { state: 'open', orderId, reasons: ['counterfeit'] },
  ]);
});
