import { formatWon, type Locale } from '../locale';
import { notice } from '../notices/notice';
import { paths } from '../notices/paths';
import type { TimelineEntry } from './documents';

export interface OrderSubject {
  orderId: string;
  title: string;
}

export interface OrderSum extends OrderSubject {
  amount: number;
}

export const aboutOrder = {
  topic: 'orders',
  path: ({ orderId }: OrderSubject) => paths.order(orderId),
} as const;

interface RefundPayload extends OrderSum {
  /** The event that caused the refund. Absent on older notifications. */
  event?: TimelineEntry['event'];
}

/** Refunds that follow a dispute have no entry: both sides already know their cause. */
const REFUND_CAUSES: Partial<Record<TimelineEntry['event'], Record<Locale, string>>> = {
  seller_cancel: { ko: '판매자가 주문을 취소했어요.', en: 'The seller cancelled the order.' },
  buyer_cancel: {
    ko: '발송 기한이 지나 주문이 취소됐어요.',
    en: 'The order was cancelled after its shipping deadline.',
  },
  auto_refund: { ko: '7일 동안 발송되지 않았어요.', en: 'The order was not shipped in 7 days.' },
  ban_refund: { ko: '판매자 계정이 정지됐어요.', en: 'The seller’s account was banned.' },
};

function prependRefundCause(
  body: string,
  event: TimelineEntry['event'] | undefined,
  locale: Locale,
): string {
  const cause = event && REFUND_CAUSES[event];
  return cause ? `${cause[locale]} ${body}` : body;
}

export const orderNotices = {
  order_paid: notice<OrderSubject>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title }) => [
      '상품이 판매됐어요',
      `‘${title}’ 결제가 끝났어요. 3일 안에 보내고 운송장 번호를 입력해 주세요.`,
    ],
    en: ({ title }) => [
      'Your item sold',
      `“${title}” is paid for. Ship it within 3 days and enter the tracking number.`,
    ],
  }),
  cancel_asked: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => [
      '구매자가 취소를 요청했어요',
      `‘${title}’ 주문을 지금 취소해도 판매 기록에 불이익이 없어요.`,
    ],
    en: ({ title }) => [
      'The buyer asks to cancel',
      `Cancelling “${title}” now will not count against your record.`,
    ],
  }),
  ship_reminder: notice<OrderSubject>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title }) => [
      '발송 기한을 확인해 주세요',
      `‘${title}’ 상품을 기한까지 보내지 않으면 구매자가 주문을 취소할 수 있어요.`,
    ],
    en: ({ title }) => [
      'Time to ship',
      `Unless “${title}” ships by its deadline, the buyer can cancel.`,
    ],
  }),
  order_shipped: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => [
      '상품이 발송됐어요',
      `‘${title}’ 상품을 받으면 살펴보고 구매를 확정해 주세요.`,
    ],
    en: ({ title }) => [
      'Your order has shipped',
      `When “${title}” arrives, look it over and confirm the purchase.`,
    ],
  }),
  tracking_corrected: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => [
      '운송장 번호가 바뀌었어요',
      `판매자가 ‘${title}’ 운송장 번호를 수정했어요.`,
    ],
    en: ({ title }) => [
      'New tracking number',
      `The seller corrected the tracking number for “${title}”.`,
    ],
  }),
  order_delivered: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => [
      '배송이 완료됐어요',
      `‘${title}’ 상품에 이상이 없으면 구매를 확정해 주세요.`,
    ],
    en: ({ title }) => ['Delivered', `If “${title}” is as described, confirm the purchase.`],
  }),
  confirm_reminder: notice<OrderSubject>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title }) => [
      '곧 구매가 자동 확정돼요',
      `‘${title}’ 주문이 24시간 안에 확정돼요. 문제가 있다면 그 전에 신고해 주세요.`,
    ],
    en: ({ title }) => [
      'Your purchase confirms soon',
      `“${title}” is confirmed automatically within 24 hours. Report any problem before then.`,
    ],
  }),
  undelivered_reminder: notice<OrderSubject>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title }) => [
      '상품을 받으셨나요?',
      `‘${title}’ 주문이 24시간 안에 자동 확정되는데 배송 완료 기록이 없어요. 받지 못했다면 ‘아직 못 받았어요: 결제 금액 보류’를 눌러 주세요.`,
    ],
    en: ({ title }) => [
      'Has your order arrived?',
      `“${title}” is confirmed automatically within 24 hours, but the carrier shows no delivery. If you do not have it, tap “Not arrived: hold my money”.`,
    ],
  }),
  order_confirmed: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => [
      '구매가 확정됐어요',
      `‘${title}’ 거래가 끝났어요. 정산 일정을 확인해 보세요.`,
    ],
    en: ({ title }) => [
      'Purchase confirmed',
      `The sale of “${title}” is complete. See when you will be paid.`,
    ],
  }),
  order_auto_confirmed: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => ['구매가 자동 확정됐어요', `‘${title}’ 발송 후 7일이 지나 거래가 끝났어요.`],
    en: ({ title }) => [
      'Purchase confirmed automatically',
      `Seven days have passed since “${title}” shipped.`,
    ],
  }),
  order_refunded: notice<RefundPayload>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title, amount, event }) => [
      '주문을 환불해 드려요',
      prependRefundCause(
        `‘${title}’ 결제 금액 ${formatWon(amount, 'ko')}을 전액 돌려드려요.`,
        event,
        'ko',
      ),
    ],
    en: ({ title, amount, event }) => [
      'Your order is refunded',
      prependRefundCause(
        `You get back all ${formatWon(amount, 'en')} that you paid for “${title}”.`,
        event,
        'en',
      ),
    ],
  }),
  sale_refunded: notice<RefundPayload>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title, event }) => [
      '판매한 주문이 환불됐어요',
      prependRefundCause(
        `‘${title}’ 결제 금액을 구매자에게 돌려줬어요. 상품은 숨김 처리됐어요.`,
        event,
        'ko',
      ),
    ],
    en: ({ title, event }) => [
      'A sale was refunded',
      prependRefundCause(
        `The buyer of “${title}” gets their money back, and the listing is hidden.`,
        event,
        'en',
      ),
    ],
  }),
  prize_address_given: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => ['경품을 보내 주세요', `‘${title}’ 당첨자가 배송지를 확정했어요.`],
    en: ({ title }) => [
      'A prize is ready to ship',
      `A winner of “${title}” confirmed their address.`,
    ],
  }),
};
