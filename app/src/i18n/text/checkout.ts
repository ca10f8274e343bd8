import { defineText } from '../catalogue';

export const checkoutText = defineText({
  ko: {
    title: '결제하기',
    held: '상품을 예약했어요',
    address: '배송지',
    addressNeeded: '배송지를 먼저 추가해 주세요.',
    coupon: '쿠폰',
    noCoupon: '쿠폰 사용 안 함',
    couponWorth: '%{discountWon} 할인',
    pay: '%{totalWon} 결제하기',
    escrow: '결제 금액은 단추가 보관해요',
    escrowBody:
      '상품을 받고 구매를 확정하거나 발송 후 7일이 지나면 판매자에게 정산돼요. 그 전에는 언제든 문제를 신고할 수 있어요.',
    notAParty:
      '단추는 통신판매중개자이며 거래의 당사자가 아니에요. 상품과 상품 정보에 대한 책임은 판매자에게 있어요.',
    waiting: '결제 결과를 기다리고 있어요',
    waitingBody:
      '이미 결제했다면 확인되는 대로 이 화면이 바뀌어요. 다시 눌러도 두 번 결제되지 않아요.',
    'ended.decline': '결제가 거절됐어요',
    'ended.expire': '결제 시간이 지났어요',
    'ended.let_go': '예약을 취소했어요',
    'ended.withdraw_item': '판매가 중지된 상품이에요',
    endedBody: '주문이 취소되고 예약이 풀렸어요. 뒤늦게 결제된 금액은 자동으로 환불돼요.',
    backToItem: '상품으로 돌아가기',
  },
  en: {
    title: 'Checkout',
    held: 'Held for you',
    address: 'Shipping address',
    addressNeeded: 'Add a shipping address first.',
    coupon: 'Coupon',
    noCoupon: 'No coupon',
    couponWorth: '%{discountWon} off',
    pay: 'Pay %{totalWon}',
    escrow: 'Danchu holds your money',
    escrowBody:
      'The seller is paid once you confirm the purchase, or 7 days after shipping. Until then you can report a problem.',
    notAParty:
      'Danchu runs the marketplace and is not a party to the sale. The seller is responsible for the item and its description.',
    waiting: 'Waiting for your payment',
    waitingBody:
      'If you have paid, this screen moves on as soon as we hear. Tapping Pay again will not charge you twice.',
    'ended.decline': 'Payment declined',
    'ended.expire': 'Time to pay ran out',
    'ended.let_go': 'Reservation cancelled',
    'ended.withdraw_item': 'This item was taken off sale',
    endedBody:
      'The order is cancelled and the item released. Any payment that still arrives is refunded automatically.',
    backToItem: 'Back to the item',
  },
});
