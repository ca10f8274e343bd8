import { randomInt } from 'node:crypto';
import type { OrderState, Parcel } from '@danchu/domain';
import { piecePicture } from '../pictures';
import type { MemberId } from './cast';
import { addressOf, nth } from './members';
import { drawingOf, pricesOf, type DemoPiece, type DemoSale } from './pieces';
import type { Script } from './script';

type StepName = keyof ReturnType<typeof stepsOf>;

/** What happens on the day of the purchase, and on each day after it. */
const DAYS_TO: Record<OrderState, StepName[][]> = {
  pending_payment: [['reserve']],
  cancelled: [['reserve', 'letGo']],
  paid: [['reserve', 'pay']],
  refunded: [['reserve', 'pay', 'callOff']],
  shipped: [['reserve', 'pay'], ['ship']],
  delivered: [['reserve', 'pay'], ['ship'], ['deliver']],
  confirmed: [['reserve', 'pay'], ['ship'], ['deliver'], ['confirm', 'review']],
  disputed: [['reserve', 'pay'], ['ship'], ['deliver'], ['dispute']],
};

function stepsOf({ stage }: Script, sellerId: MemberId, piece: DemoPiece, sale: DemoSale) {
  const [buyer, seller] = [stage.callAs(sale.buyer), stage.callAs(sellerId)];
  const parcel: Parcel = {
    carrier: nth(['cj', 'hanjin', 'lotte'], sellerId.length),
    trackingNo: String(randomInt(1e11, 1e12)),
  };
  let orderId = '';

  return {
    async reserve() {
      ({ orderId } = await buyer('orders', 'reserve', { itemId: piece.id, ...pricesOf(piece) }));
    },
    letGo: () => buyer('orders', 'cancel', { orderId }),
    async pay() {
      const { payUrl } = await buyer('orders', 'pay', { orderId, address: addressOf(sale.buyer) });
      if (payUrl) await stage.settlePayment(payUrl);
    },
    async callOff() {
      await buyer('orders', 'askToCancel', { orderId });
      await seller('orders', 'cancel', { orderId });
    },
    ship: () => seller('orders', 'ship', { orderId, ...parcel }),
    deliver: () => stage.deliverParcel(parcel),
    confirm: () => buyer('orders', 'confirm', { orderId }),
    async review() {
      if (!sale.review) return;
      const [rating, text, answer] = sale.review;
      await buyer('wardrobes', 'writeReview', { orderId, rating, text, asDescribed: true });
      if (answer) await seller('wardrobes', 'answerReview', { reviewId: orderId, text: answer });
    },
    async dispute() {
      await buyer('orders', 'dispute', {
        orderId,
        reason: 'not_as_described',
        note: '흠이 없다고 하셨는데 오른쪽 소매에 눈에 띄는 흠이 있어요. 받자마자 찍은 사진입니다.',
        photoKeys: [await stage.upload(sale.buyer, await piecePicture(drawingOf(piece), 'flaw'))],
      });
      await seller('orders', 'addStatement', {
        orderId,
        id: 'reply',
        note: '보내기 전에 찍어 둔 사진이에요. 그때는 보지 못했습니다.',
        photoKeys: [await stage.upload(sellerId, await piecePicture(drawingOf(piece), 'fabric'))],
      });
    },
  };
}

export function scriptSale(script: Script, sellerId: MemberId, piece: DemoPiece) {
  const { sale } = piece;
  if (!sale) return;
  const steps = stepsOf(script, sellerId, piece, sale);
  DAYS_TO[sale.state].forEach((names, day) => {
    for (const name of names) script.at(sale.daysAgo - day, sellerId, steps[name]);
  });
}
