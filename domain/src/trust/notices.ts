import { notice } from '../notices/notice';
import { paths } from '../notices/paths';
import { aboutOrder, type OrderSubject } from '../orders/notices';

interface Reasoned {
  reason: string;
}

const aboutBadge = { topic: 'account', path: paths.verification } as const;
const aboutStanding = { topic: 'account', mailed: true, path: paths.sellerRecord } as const;

export const trustNotices = {
  application_approved: notice<{ handle: string }>({
    ...aboutBadge,
    ko: ({ handle }) => [
      '인플루언서 인증이 완료됐어요',
      `@${handle} 계정을 확인했어요. 이제 팔로워를 모으고 플리마켓을 열 수 있어요.`,
    ],
    en: ({ handle }) => [
      'You are a verified influencer',
      `We confirmed that @${handle} is yours. People can now follow you, and you can run flea markets.`,
    ],
  }),
  application_rejected: notice<Reasoned>({
    ...aboutBadge,
    ko: ({ reason }) => ['인증 신청이 반려됐어요', `다시 신청할 수 있어요. 사유: ${reason}`],
    en: ({ reason }) => [
      'Your application was not approved',
      `You can apply again. Reason: ${reason}`,
    ],
  }),
  badge_revoked: notice<Reasoned>({
    ...aboutBadge,
    mailed: true,
    ko: ({ reason }) => ['인플루언서 인증이 해제됐어요', `사유: ${reason}`],
    en: ({ reason }) => ['Your influencer badge was removed', `Reason: ${reason}`],
  }),
  review_received: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => ['새 후기가 도착했어요', `‘${title}’ 후기에 답글을 한 번 남길 수 있어요.`],
    en: ({ title }) => ['You have a new review', `You can answer the review of “${title}” once.`],
  }),
  review_answered: notice<OrderSubject>({
    ...aboutOrder,
    ko: ({ title }) => ['판매자가 답글을 남겼어요', `‘${title}’ 후기에 달린 답글을 확인해 보세요.`],
    en: ({ title }) => ['The seller answered', `Read the answer to your review of “${title}”.`],
  }),
  review_hidden: notice<OrderSubject & Reasoned>({
    ...aboutOrder,
    ko: ({ title, reason }) => ['후기가 숨김 처리됐어요', `‘${title}’ 후기예요. 사유: ${reason}`],
    en: ({ title, reason }) => [
      'Your review was hidden',
      `It was of “${title}”. Reason: ${reason}`,
    ],
  }),
  answer_removed: notice<OrderSubject & Reasoned>({
    ...aboutOrder,
    ko: ({ title, reason }) => [
      '답글이 삭제됐어요',
      `‘${title}’ 후기의 답글이에요. 사유: ${reason}`,
    ],
    en: ({ title, reason }) => [
      'Your answer was removed',
      `It was to the review of “${title}”. Reason: ${reason}`,
    ],
  }),
  item_hidden: notice<{ itemId: string; title: string } & Reasoned>({
    topic: 'account',
    mailed: true,
    path: ({ itemId }) => paths.item(itemId),
    ko: ({ title, reason }) => [
      '상품이 숨김 처리됐어요',
      `신고를 검토하고 ‘${title}’ 상품을 숨겼어요. 사유: ${reason}`,
    ],
    en: ({ title, reason }) => [
      'Your listing was hidden',
      `We hid “${title}” after a report. Reason: ${reason}`,
    ],
  }),
  seller_suspended: notice<Reasoned>({
    ...aboutStanding,
    ko: ({ reason }) => [
      '판매가 일시 정지됐어요',
      `검토가 끝날 때까지 상품이 숨겨지고 정산이 보류돼요. 사유: ${reason}`,
    ],
    en: ({ reason }) => [
      'Your selling is suspended',
      `Your items are hidden and your payouts held until we finish a review. Reason: ${reason}`,
    ],
  }),
  seller_reinstated: notice<Reasoned>({
    ...aboutStanding,
    ko: ({ reason }) => [
      '다시 판매할 수 있어요',
      `정지로 숨겨졌던 상품이 다시 공개되고 정산도 재개돼요. 검토 결과: ${reason}`,
    ],
    en: ({ reason }) => [
      'You can sell again',
      `The items that the suspension hid are back, and your payouts resume. Our finding: ${reason}`,
    ],
  }),
  seller_banned: notice<Reasoned>({
    ...aboutStanding,
    ko: ({ reason }) => [
      '판매가 영구 정지됐어요',
      `발송 전 주문은 구매자에게 환불되고, 정산은 계속 보류돼요. 사유: ${reason}`,
    ],
    en: ({ reason }) => [
      'You can no longer sell on Danchu',
      `Unshipped orders are refunded, and your payouts stay held. Reason: ${reason}`,
    ],
  }),
  seller_under_review: notice<OrderSubject>({
    ...aboutOrder,
    mailed: true,
    ko: ({ title }) => [
      '주문한 상품의 판매자가 정지됐어요',
      `‘${title}’ 결제 금액은 단추가 보관 중이에요. 상품을 꼼꼼히 확인하고, 의심되면 구매가 확정되기 전에 문제를 신고해 주세요.`,
    ],
    en: ({ title }) => [
      'The seller of your order is suspended',
      `Danchu still holds your money for “${title}”. Check the piece with care, and if in doubt report a problem before the purchase is confirmed.`,
    ],
  }),
};
