import { defineText } from '../catalogue';

export const evidenceText = defineText({
  ko: {
    title: '정품 정보',
    caption: '판매자가 직접 입력한 정보예요. 단추는 상품을 검수하지 않아요.',
    pledge: '판매자가 정품임을 약속했어요',
    pledgeBody: '%{date}에 서약했어요. 가품으로 판정되면 이 판매자의 모든 판매가 정지돼요.',
    ifFake: '가품이면 전액 환불해 드려요',
    ifFakeBody:
      '구매 확정 전, 발송 후 7일 안에 신고해 주세요. 결제 금액을 보관한 채 운영자가 판정해요.',
    boughtFrom: '구매처',
    boughtYear: '구매 연도',
    year: '%{year}년',
    purchaseCountry: '구매 국가',
    era: '제작 연대',
    availability: '매장 재고',
    soldOutInShops: '매장 품절',
    measurements: '실측',
    measurementsCaption: '판매자가 평평하게 놓고 잰 치수예요.',
  },
  en: {
    title: 'Authenticity',
    caption: 'This is the seller’s word. Danchu does not inspect items.',
    pledge: 'The seller pledges it is authentic',
    pledgeBody: 'Pledged %{date}. A seller who sends a fake is suspended.',
    ifFake: 'If it is fake, you are refunded in full',
    ifFakeBody:
      'Report it before you confirm, within 7 days of shipping. We hold the money and decide.',
    boughtFrom: 'Bought from',
    boughtYear: 'Year bought',
    year: '%{year}',
    purchaseCountry: 'Country of purchase',
    era: 'Era',
    availability: 'Availability',
    soldOutInShops: 'Sold out in shops',
    measurements: 'Measurements',
    measurementsCaption: 'Taken by the seller, laid flat.',
  },
});
