import type { OrderRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const orderRefusals: Phrases<OrderRefusal> = {
  ko: {
    just_sold: '방금 판매됐어요',
    item_unavailable: '지금은 구매할 수 없는 상품이에요.',
    own_item: '내 상품은 구매할 수 없어요.',
    market_not_open: '플리마켓이 아직 열리지 않았어요.',
    price_changed: '가격이 바뀌었어요. 지금은 %{priceWon}, 배송비 %{shippingFeeWon}이에요.',
    too_many_holds: '결제 대기 상품은 %{max}개까지예요. 먼저 결제하거나 예약을 취소해 주세요.',
    buying_paused:
      '결제하지 않은 예약이 많아 구매가 잠시 제한됐어요. %{minutes}분 뒤에 다시 시도해 주세요.',
    hold_ended: '결제 시간이 지나 예약이 취소됐어요.',
    coupon_unusable: '이미 사용했거나 기간이 지난 쿠폰이에요.',
    coupon_in_use: '다른 주문에 적용 중인 쿠폰이에요.',
    promotion_used_up: '준비된 혜택이 모두 소진됐어요.',
    order_moved_on: '그사이 주문 상태가 바뀌었어요. 현재 상태를 확인해 주세요.',
    too_early_to_cancel: '아직 발송 기한이 남아 있어요. 판매자에게 취소를 요청할 수 있어요.',
    tracking_number_length: '%{carrier} 운송장 번호는 숫자 %{digits}자리예요.',
    tracking_number_reused: '받은 택배의 운송장 번호예요. 반품 택배의 번호를 입력해 주세요.',
    nothing_to_return: '구매자가 받지 못한 상품은 반품을 요청할 수 없어요.',
    too_many_statements: '의견은 %{max}개까지 남길 수 있어요.',
    own_order: '내가 거래한 주문은 다른 운영자가 처리해야 해요.',
  },
  en: {
    just_sold: 'Just sold',
    item_unavailable: 'This item can’t be bought right now.',
    own_item: 'You can’t buy your own item.',
    market_not_open: 'This flea market hasn’t opened yet.',
    price_changed: 'The price changed. It is now %{priceWon}, with %{shippingFeeWon} shipping.',
    too_many_holds:
      'You can hold up to %{max} unpaid items. Pay for one or cancel its reservation first.',
    buying_paused: 'Buying is paused after several unpaid holds. Try again in %{minutes} min.',
    hold_ended: 'The time to pay ran out, so the item is no longer held for you.',
    coupon_unusable: 'This coupon has been used or has expired.',
    coupon_in_use: 'This coupon is being used on another order.',
    promotion_used_up: 'This promotion has been used up.',
    order_moved_on: 'This order has changed in the meantime. Check where it stands now.',
    too_early_to_cancel: 'The seller still has time to ship. You can ask them to cancel.',
    tracking_number_length: '%{carrier} tracking numbers have %{digits} digits.',
    tracking_number_reused: 'That is the parcel you received. Enter the return parcel’s number.',
    nothing_to_return: 'An item that the buyer didn’t receive can’t be returned.',
    too_many_statements: 'You can add up to %{max} statements.',
    own_order: 'Another operator must decide an order of your own.',
  },
};
