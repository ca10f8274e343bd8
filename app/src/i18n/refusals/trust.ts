import type { TrustRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const trustRefusals: Phrases<TrustRefusal> = {
  ko: {
    invalid_handle:
      '프로필에 보이는 아이디를 띄어쓰기 없이 입력하거나, 프로필 링크를 붙여 넣어 주세요.',
    unknown_platform: '위에 있는 플랫폼의 프로필 링크만 쓸 수 있어요.',
    not_a_profile_link: '프로필 링크가 아니에요. 프로필 첫 화면의 링크나 아이디를 입력해 주세요.',
    invalid_follower_count: '12,000이나 1.2만처럼 입력해 주세요.',
    handle_taken: '이미 다른 회원이 인증한 계정이에요.',
    already_verified: '이미 다른 계정으로 인증된 회원이에요.',
    operator_cannot_apply: '운영자 계정은 인플루언서 인증을 받을 수 없어요.',
    already_decided: '이미 다르게 처리된 건이에요.',
    own_case: '본인이 관련된 건은 다른 운영자가 처리해야 해요.',
    order_not_confirmed: '구매를 확정한 뒤에 할 수 있어요.',
    already_reviewed: '이 주문에는 이미 후기를 남겼어요.',
    already_answered: '답글은 한 번만 남길 수 있어요.',
    seller_left: '판매자가 탈퇴해서 후기를 남길 수 없어요.',
    fake_report_too_late: '가품 신고는 구매 확정 후 %{days}일까지 할 수 있어요.',
    cannot_report_self: '내 계정이나 상품은 신고할 수 없어요.',
    cannot_block_self: '나 자신은 차단할 수 없어요.',
    too_many_blocked: '%{max}명까지 차단할 수 있어요. 설정에서 차단을 먼저 해제해 주세요.',
  },
  en: {
    invalid_handle: 'Type the handle as your profile shows it, with no spaces, or paste its link.',
    unknown_platform: 'Use a profile link from one of the platforms above.',
    not_a_profile_link:
      'That link isn’t to a profile. Paste your profile’s own link, or type the handle.',
    invalid_follower_count: 'Type a number such as 12,000 or 12K.',
    handle_taken: 'Another member has already verified this handle.',
    already_verified: 'This member is already verified with another handle.',
    operator_cannot_apply: 'An operator’s account can’t be verified as an influencer.',
    already_decided: 'This has already been decided another way.',
    own_case: 'You have a stake in this case, so another operator must decide it.',
    order_not_confirmed: 'You can do this once the purchase is confirmed.',
    already_reviewed: 'You have already reviewed this order.',
    already_answered: 'A review can be answered only once.',
    seller_left: 'This seller has left Danchu, so the order can’t be reviewed.',
    fake_report_too_late: 'A fake can be reported for %{days} days after confirming.',
    cannot_report_self: 'You can’t report yourself or your own listing.',
    cannot_block_self: 'You can’t block yourself.',
    too_many_blocked: 'You can block up to %{max} sellers. Unblock one in Settings first.',
  },
};
