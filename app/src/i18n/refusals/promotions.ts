import type { PromotionRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const promotionRefusals: Phrases<PromotionRefusal> = {
  ko: {
    count_out_of_range: '1부터 %{max}까지의 정수로 입력해 주세요.',
    coupon_used_before: '탈퇴하기 전에 이미 사용한 쿠폰이에요.',
    ends_before_start: '시작보다 늦은 시각을 골라 주세요.',
    promotion_kind_fixed: '저장한 프로모션의 종류는 바꿀 수 없어요. 새로 만들어 주세요.',
    promotion_not_running: '지금은 진행 중인 혜택이 아니에요.',
  },
  en: {
    count_out_of_range: 'Enter a whole number from 1 to %{max}.',
    coupon_used_before: 'You already used this coupon on your previous account.',
    ends_before_start: 'Choose a time after the start.',
    promotion_kind_fixed: 'A saved promotion keeps its kind. Make a new one instead.',
    promotion_not_running: 'This promotion isn’t running now.',
  },
};
