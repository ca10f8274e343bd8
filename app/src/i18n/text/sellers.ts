import type { PlatformId } from '@danchu/domain';
import { defineText } from '../catalogue';

export const platformText = defineText<PlatformId>({
  ko: {
    instagram: '인스타그램',
    youtube: '유튜브',
    tiktok: '틱톡',
    x: 'X',
    naver_blog: '네이버 블로그',
  },
  en: {
    instagram: 'Instagram',
    youtube: 'YouTube',
    tiktok: 'TikTok',
    x: 'X',
    naver_blog: 'Naver Blog',
  },
});

export const sellerText = defineText({
  ko: {
    left: '탈퇴한 회원',
    leftBody: '단추를 떠난 회원이에요. 주문 기록은 그대로 남아 있어요.',
    about: '판매자 정보',
    openProfile: '%{platform} 프로필 열기: @%{handle}',
    joined: '%{month} 가입',
    'standing.suspended': '판매 정지',
    'standing.trusted': '우수 판매자',
    'standing.new': '신규 판매자',
    'standing.established': '판매 기록',
    suspendedBody: '지금은 이 판매자의 상품을 살 수 없어요.',
    salesSoFar: { zero: '아직 완료된 거래가 없어요.', other: '지금까지 %{count}건을 거래했어요.' },
    newBody: '거래가 %{count}건 쌓이면 발송 비율과 발송 속도도 보여 드려요.',
    trustedBody:
      '최근 구매자 %{recentBuyers}명 중 %{minSmooth}명 이상이 문제없이 구매했고, 발송 지연은 %{maxLate}명, 분쟁 환불은 %{maxRefunded}명 이하예요. 정산 계좌를 인증했고 %{minDaysSelling}일 이상 판매해 왔어요. 기준에 못 미치면 표시가 사라져요.',
    verifiedBody:
      '%{date}, 아래 계정이 판매자 본인의 것임을 확인했어요. 상품을 검수했다는 뜻은 아니에요.',
    sales: '거래 완료',
    salesBody: {
      zero: '구매 확정된 주문만 집계해요.',
      one: '구매자 1명에게 판매했어요.',
      other: '서로 다른 구매자 %{count}명에게 판매했어요.',
    },
    salesInline: '거래 %{count}건',
    onTime: '기한 내 발송',
    onTimeInline: '기한 내 발송 %{percent}%',
    onTimeBody:
      '결제 후 3일(휴일이 끼면 2영업일) 안에 보낸 비율이에요. 보내지 않은 주문도 반영해요.',
    usualTime: '평소 발송 속도',
    withinDays: '%{count}일 이내',
    neverShipped: '미발송 주문',
    neverShippedBody: '결제됐지만 판매자가 보내지 않아 환불된 주문이에요.',
    refunds: '분쟁 후 환불',
    refundCount: '분쟁 후 환불이 %{count}건 있어요.',
    refundsBody: '구매자가 문제를 신고해 환불된 주문이에요.',
    rating: '평점',
    ratingBody: '구매를 확정한 사람만 쓸 수 있는 후기 %{count}개의 평균이에요.',
    reviews: '후기 %{count}개',
    payoutAccount: '정산 계좌',
    payoutVerified: '인증 완료',
    payoutUnverified: '인증 전',
    payoutBody: '예금주가 확인된 계좌로만 판매 대금을 보내요.',
    memberSince: '가입',
    escrowTitle: '결제 금액은 단추가 보관해요',
    escrowBody:
      '구매를 확정하거나 발송 후 7일이 지나야 판매자에게 정산돼요. 그 전에 문제를 신고하면 해결될 때까지 계속 보관해요.',
    fromRecords:
      '숫자는 모두 단추의 주문 기록에서 나오며 판매자가 고칠 수 없어요. 단추는 상품을 검수하지 않아요.',
  },
  en: {
    left: 'Former member',
    leftBody: 'They have left Danchu. The record of your order stays.',
    about: 'About this seller',
    openProfile: 'Open @%{handle} on %{platform}',
    joined: 'Joined %{month}',
    'standing.suspended': 'Selling suspended',
    'standing.trusted': 'Trusted seller',
    'standing.new': 'New seller',
    'standing.established': 'Selling record',
    suspendedBody: 'Nothing can be bought from this seller now.',
    salesSoFar: {
      zero: 'No completed sales yet.',
      one: '1 completed sale so far.',
      other: '%{count} completed sales so far.',
    },
    newBody: 'Shipping figures appear from %{count} sales. With fewer, a percentage says little.',
    trustedBody:
      'Of up to %{recentBuyers} latest buyers, at least %{minSmooth} had a smooth order, at most %{maxLate} a late one and at most %{maxRefunded} a refund after a dispute. They have sold for %{minDaysSelling} days or more, with a verified payout account. The mark goes when that stops being true.',
    verifiedBody:
      'On %{date} we confirmed that the profile below is theirs. That vouches for the person, not for their items.',
    sales: 'Sales',
    salesBody: {
      zero: 'Only confirmed orders count.',
      one: 'Confirmed orders, from 1 buyer.',
      other: 'Confirmed orders, from %{count} different buyers.',
    },
    salesInline: '%{count} sales',
    onTime: 'Shipped on time',
    onTimeInline: '%{percent}% shipped on time',
    onTimeBody:
      'Within 3 days of payment, or 2 business days if longer. Unshipped orders count too.',
    usualTime: 'Usually ships',
    withinDays: { one: 'Within a day', other: 'Within %{count} days' },
    neverShipped: 'Never shipped',
    neverShippedBody: 'Paid orders that were refunded because the seller did not send them.',
    refunds: 'Refunds after disputes',
    refundCount: { one: '1 refund after a dispute.', other: '%{count} refunds after disputes.' },
    refundsBody: 'Orders refunded after the buyer reported a problem.',
    rating: 'Rating',
    ratingBody: {
      one: 'From 1 review by a confirmed buyer.',
      other: 'From %{count} reviews by confirmed buyers.',
    },
    reviews: { one: '1 review', other: '%{count} reviews' },
    payoutAccount: 'Payout account',
    payoutVerified: 'Verified',
    payoutUnverified: 'Not yet verified',
    payoutBody: 'We check the holder’s name before paying out.',
    memberSince: 'Member since',
    escrowTitle: 'Danchu holds your payment',
    escrowBody:
      'The seller is paid only once you confirm the purchase, or 7 days after shipping. Report a problem before then and the money stays held until it is settled.',
    fromRecords:
      'Every figure comes from Danchu’s order records, which sellers cannot edit. Danchu does not inspect items.',
  },
});
