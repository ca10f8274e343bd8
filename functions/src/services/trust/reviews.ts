import { Refusal, type Review, type User } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { notify } from '../notifications/notify';

export async function confirmedPurchaseOf(tx: Tx, buyer: User, orderId: string) {
  const order = await tx.get('orders', orderId);
  if (order.buyerId !== buyer.id || order.kind !== 'purchase') throw new Refusal('not_allowed');
  if (order.state !== 'confirmed') throw new Refusal('order_not_confirmed');
  return order;
}

const about = (review: Review) => ({ orderId: review.id, title: review.itemTitle });

function addToTotals(tx: Tx, review: Review, sign: 1 | -1) {
  tx.update('users', review.sellerId, {
    'record.reviews.count': FieldValue.increment(sign),
    'record.reviews.stars': FieldValue.increment(sign * review.rating),
    'record.reviews.asDescribed': FieldValue.increment(review.asDescribed ? sign : 0),
  });
}

export const writeReview: Handler<'wardrobes', 'writeReview'> = (
  ctx,
  buyer,
  { orderId, rating, asDescribed, text },
) =>
  transact(ctx, async (tx) => {
    const order = await confirmedPurchaseOf(tx, buyer, orderId);
    const earlier = await tx.find('reviews', orderId);
    if (earlier) {
      const isRepeat =
        earlier.rating === rating && earlier.asDescribed === asDescribed && earlier.text === text;
      if (isRepeat) return;
      throw new Refusal('already_reviewed');
    }
    if (!(await tx.find('users', order.sellerId))) throw new Refusal('seller_left');

    const review: Review = {
      id: orderId,
      sellerId: order.sellerId,
      buyerId: buyer.id,
      buyerNickname: buyer.nickname,
      itemTitle: order.listing.title,
      rating,
      asDescribed,
      text,
      answer: null,
      listed: true,
      hiddenReason: null,
      createdAt: tx.now,
    };
    tx.create('reviews', orderId, review);
    addToTotals(tx, review, 1);
    notify(tx, review.sellerId, { type: 'review_received', payload: about(review) }, orderId);
  });

export const answerReview: Handler<'wardrobes', 'answerReview'> = (
  ctx,
  seller,
  { reviewId, text },
) =>
  transact(ctx, async (tx) => {
    const review = await tx.get('reviews', reviewId);
    if (review.sellerId !== seller.id) throw new Refusal('not_allowed');
    if (review.answer?.text === text) return;
    if (review.answer) throw new Refusal('already_answered');

    tx.update('reviews', reviewId, { answer: { text, createdAt: tx.now } });
    if (review.buyerId) {
      notify(tx, review.buyerId, { type: 'review_answered', payload: about(review) }, reviewId);
    }
  });

export async function hideReview(tx: Tx, reviewId: string, reason: string) {
  const review = await tx.find('reviews', reviewId);
  if (!review?.listed) return;
  tx.update('reviews', reviewId, { listed: false, hiddenReason: reason });
  addToTotals(tx, review, -1);
  if (review.buyerId) {
    const payload = { ...about(review), reason };
    notify(tx, review.buyerId, { type: 'review_hidden', payload }, reviewId);
  }
}

/** The review stays, so that an abusive answer is no way to get rid of a bad one. */
export async function removeAnswer(tx: Tx, reviewId: string, reason: string) {
  const review = await tx.find('reviews', reviewId);
  if (!review?.answer?.text) return;
  tx.update('reviews', reviewId, { answer: { ...review.answer, text: null } });
  const payload = { ...about(review), reason };
  notify(tx, review.sellerId, { type: 'answer_removed', payload }, reviewId);
}
