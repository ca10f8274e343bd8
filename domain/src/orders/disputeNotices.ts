import { notice } from '../notices/notice';
import { paths } from '../notices/paths';
import type { OrderSubject } from './notices';

const aboutDispute = {
  topic: 'orders',
  path: ({ orderId }: OrderSubject) => paths.dispute(orderId),
} as const;
const urgent = { ...aboutDispute, mailed: true } as const;

export const disputeNotices = {
  dispute_opened: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => [
      '구매자가 문제를 신고했어요',
      `해결될 때까지 ‘${title}’ 정산이 보류돼요. 내용을 확인하고 답변해 주세요.`,
    ],
    en: ({ title }) => [
      'The buyer reported a problem',
      `The payout for “${title}” is held until it is settled. Read the report and give your side.`,
    ],
  }),
  dispute_statement: notice<OrderSubject>({
    ...aboutDispute,
    ko: ({ title }) => ['분쟁에 새 답변이 있어요', `상대방이 ‘${title}’ 건에 내용을 추가했어요.`],
    en: ({ title }) => [
      'New statement in your dispute',
      `The other side added to the dispute about “${title}”.`,
    ],
  }),
  dispute_released: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => ['분쟁이 종료됐어요', `‘${title}’ 주문은 환불 없이 구매 확정됐어요.`],
    en: ({ title }) => [
      'The dispute is closed',
      `“${title}” is confirmed with no refund, and the money goes to the seller.`,
    ],
  }),
  order_resumed: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => [
      '거래를 다시 진행해요',
      `‘${title}’ 분쟁이 종료됐어요. 발송 기한은 지금부터 3일이에요.`,
    ],
    en: ({ title }) => [
      'The order goes ahead',
      `The dispute about “${title}” is closed. It must ship within 3 days from now.`,
    ],
  }),
  return_address_needed: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => [
      '반품 받을 주소를 입력해 주세요',
      `3일 안에 입력하지 않으면 ‘${title}’ 주문은 반품 없이 환불돼요.`,
    ],
    en: ({ title }) => [
      'Give an address for the return',
      `Without one in 3 days, “${title}” is refunded with no return.`,
    ],
  }),
  return_asked: notice<OrderSubject>({
    ...aboutDispute,
    ko: ({ title }) => [
      '반품 후 환불해 드려요',
      `판매자가 ‘${title}’ 반품 주소를 입력하면 알려 드릴게요.`,
    ],
    en: ({ title }) => [
      'You will be refunded after a return',
      `We will tell you when the seller gives an address for “${title}”.`,
    ],
  }),
  return_ready: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => [
      '상품을 반품해 주세요',
      `‘${title}’ 상품을 7일 안에 착불로 보내고 운송장 번호를 입력해 주세요. 도착하면 환불돼요.`,
    ],
    en: ({ title }) => [
      'Send the item back',
      `Send “${title}” with postage due, and enter the tracking number within 7 days. The refund follows its arrival.`,
    ],
  }),
  return_reminder: notice<OrderSubject>({
    ...urgent,
    ko: ({ title }) => [
      '반품 기한이 곧 끝나요',
      `24시간 안에 ‘${title}’ 반품 운송장을 입력하지 않으면 환불 없이 구매가 확정돼요.`,
    ],
    en: ({ title }) => [
      'Your return is due',
      `Without a tracking number within 24 hours, “${title}” is confirmed with no refund.`,
    ],
  }),
  return_shipped: notice<OrderSubject>({
    ...aboutDispute,
    ko: ({ title }) => ['반품이 발송됐어요', `‘${title}’ 상품이 도착하면 구매자에게 환불돼요.`],
    en: ({ title }) => [
      'The return is on its way',
      `The buyer is refunded when “${title}” reaches you.`,
    ],
  }),
};
