import { defineText } from '../catalogue';

export const trackingText = defineText({
  ko: {
    carrier: '택배사',
    trackingNo: '운송장 번호',
    ship: '발송 완료',
    correct: '운송장 번호 저장',
    shipReturn: '반품 발송 완료',
    track: '배송 조회',
  },
  en: {
    carrier: 'Carrier',
    trackingNo: 'Tracking number',
    ship: 'Mark as shipped',
    correct: 'Save the number',
    shipReturn: 'Mark return as sent',
    track: 'Track parcel',
  },
});
