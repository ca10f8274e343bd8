import type { MarketRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const marketRefusals: Phrases<MarketRefusal> = {
  ko: {
    market_full: '플리마켓 하나에는 상품을 %{max}개까지 올릴 수 있어요.',
    market_empty: '상품을 하나 이상 올린 뒤 공개할 수 있어요.',
    market_time_passed: '이미 지난 시간이에요. 오픈 시간을 다시 정해 주세요.',
    market_too_far_ahead: '오픈 시간은 앞으로 %{days}일 안으로 정해 주세요.',
    market_already_open: '이미 오픈한 플리마켓이에요.',
    market_over: '끝난 플리마켓에는 상품을 더 올릴 수 없어요.',
    market_not_announced: '오픈 예정인 플리마켓이 아니에요.',
    market_still_announced: '공개한 플리마켓은 오픈 전에 취소해야 삭제할 수 있어요.',
  },
  en: {
    market_full: 'A flea market holds up to %{max} pieces.',
    market_empty: 'Add at least one piece before you announce it.',
    market_time_passed: 'That time has passed. Choose a new opening time.',
    market_too_far_ahead: 'Choose a time within the next %{days} days.',
    market_already_open: 'This flea market has already opened.',
    market_over: 'This flea market is over, so it takes no more pieces.',
    market_not_announced: 'This flea market is not set to open.',
    market_still_announced: 'An announced flea market can be deleted only once it is called off.',
  },
};
