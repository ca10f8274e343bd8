import type { ItemRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const itemRefusals: Phrases<ItemRefusal> = {
  ko: {
    item_has_order: '주문이 있는 상품은 삭제할 수 없고, 설명만 수정할 수 있어요.',
    invalid_year: '올해 또는 그 이전 연도를 2019처럼 네 자리로 입력해 주세요.',
    invalid_measurement: '52.5처럼 300cm 이하의 숫자로 입력해 주세요.',
    too_many_likes: '찜은 %{max}개까지 할 수 있어요. 찜한 상품을 정리해 주세요.',
  },
  en: {
    item_has_order:
      'This item has an order, so it can’t be deleted and only its description can change.',
    invalid_year: 'Enter a four-digit year, such as 2019, no later than this one.',
    invalid_measurement: 'Enter up to 300 centimetres, such as 52.5.',
    too_many_likes: 'You can like up to %{max} items. Remove a few from Liked items first.',
  },
};
