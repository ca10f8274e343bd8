import { defineText } from '../catalogue';

/** For each step: its button, what the sheet says will happen, and the button that does it. */
export const stepText = defineText({
  ko: {
    let_go: '예약 취소',
    'let_go.result': '상품이 바로 다시 판매되고, 다른 사람이 살 수 있어요.',
    'let_go.do': '예약 취소하기',
    ask_to_cancel: '취소 요청',
    'ask_to_cancel.result':
      '판매자가 수락하면 %{totalWon}을 모두 돌려드려요. 이미 보냈다면 취소되지 않을 수 있어요.',
    'ask_to_cancel.do': '판매자에게 요청하기',
    buyer_cancel: '주문 취소',
    'buyer_cancel.result':
      '판매자가 기한 안에 보내지 않았어요. 취소하면 %{totalWon}을 모두 돌려드려요.',
    'buyer_cancel.do': '취소하고 %{totalWon} 환불받기',
    seller_cancel: '판매 취소',
    'seller_cancel.result':
      '구매자에게 전액 환불되고 상품은 숨김 처리돼요. 구매자가 요청한 취소가 아니면 판매 기록에 남아요.',
    'seller_cancel.do': '구매자에게 %{totalWon} 환불',
    deliver: '상품을 받았어요',
    'deliver.result': '배송 완료로 표시해요. 결제 금액은 구매 확정 전까지 계속 단추가 보관해요.',
    'deliver.do': '배송 완료로 표시',
    confirm: '구매 확정',
    'confirm.result':
      '결제 금액이 판매자에게 정산되고 구매 보호가 끝나요. 확정한 뒤에는 문제를 신고해 환불받을 수 없어요.',
    'confirm.do': '확정하고 판매자에게 정산',
    prize: '수령 확정',
    'prize.result': '경품을 잘 받았다면 주문을 마무리해요.',
    'prize.do': '수령 확정하기',
    release: '신고 철회',
    'release.result': '환불 없이 구매가 확정되고 판매자에게 정산돼요. 다시 신고할 수 없어요.',
    'release.do': '철회하고 판매자에게 정산',
    resume: '신고 철회',
    'resume.result': '거래를 이어가요. 판매자의 발송 기한은 지금부터 3일이에요.',
    'resume.do': '철회하고 발송 기다리기',
    refund: '반품 없이 환불',
    'refund.result':
      '구매자에게 바로 전액 환불되고, 보낸 상품은 돌려받지 않아요. 판매 기록에 남아요.',
    'refund.do': '구매자에게 %{totalWon} 환불',
    receive_return: '반품을 받았어요',
    'receive_return.result': '구매자에게 전액 환불되고 분쟁이 끝나요.',
    'receive_return.do': '구매자에게 %{totalWon} 환불',
  },
  en: {
    let_go: 'Cancel reservation',
    'let_go.result': 'The item goes back on sale at once, and someone else can buy it.',
    'let_go.do': 'Release the item',
    ask_to_cancel: 'Ask to cancel',
    'ask_to_cancel.result':
      'If the seller agrees, you get all %{totalWon} back. They may have sent it already.',
    'ask_to_cancel.do': 'Ask the seller',
    buyer_cancel: 'Cancel order',
    'buyer_cancel.result': 'The seller did not ship in time. You get all %{totalWon} back.',
    'buyer_cancel.do': 'Cancel and get %{totalWon} back',
    seller_cancel: 'Cancel sale',
    'seller_cancel.result':
      'The buyer gets a full refund and the listing is hidden. Unless they asked for it, this counts against your record.',
    'seller_cancel.do': 'Refund buyer %{totalWon}',
    deliver: 'I have the parcel',
    'deliver.result':
      'The order shows as delivered. Danchu still holds your money until the purchase is confirmed.',
    'deliver.do': 'Mark as delivered',
    confirm: 'Confirm purchase',
    'confirm.result':
      'Your money goes to the seller and your protection ends here. After this you cannot report a problem for a refund.',
    'confirm.do': 'Confirm and pay the seller',
    prize: 'Confirm receipt',
    'prize.result': 'If your prize arrived safely, this completes the order.',
    'prize.do': 'Complete the order',
    release: 'Withdraw report',
    'release.result':
      'The purchase is confirmed with no refund, and the seller is paid. You cannot report it again.',
    'release.do': 'Withdraw and pay the seller',
    resume: 'Withdraw report',
    'resume.result': 'The order goes ahead. The seller has 3 days from now to ship.',
    'resume.do': 'Withdraw and wait for it',
    refund: 'Refund with no return',
    'refund.result':
      'The buyer gets a full refund now, and keeps anything you sent. This counts against your record.',
    'refund.do': 'Refund buyer %{totalWon}',
    receive_return: 'The return arrived',
    'receive_return.result': 'The buyer gets a full refund, and the dispute ends.',
    'receive_return.do': 'Refund buyer %{totalWon}',
  },
});
