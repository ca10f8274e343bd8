import { defineText } from '../catalogue';

export const benefitText = defineText({
  ko: {
    promotions: '진행 중인 혜택',
    coupon: '%{worth} 할인\u00A0쿠폰',
    payout_bonus: '정산 보너스 %{worth}',
    cap: '주문당 최대 %{capWon}',
    until: '%{time}까지',
  },
  en: {
    promotions: 'Running promotions',
    coupon: '%{worth} off coupon',
    payout_bonus: '%{worth} payout\u00A0bonus',
    cap: 'Up to %{capWon} an order',
    until: 'Until %{time}',
  },
});
