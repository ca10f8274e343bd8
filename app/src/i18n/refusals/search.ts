import type { SearchRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const searchRefusals: Phrases<SearchRefusal> = {
  ko: { price_range_reversed: '최고 가격이 최저 가격보다 낮아요.' },
  en: { price_range_reversed: 'This is below the minimum price.' },
};
