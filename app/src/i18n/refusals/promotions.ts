import type { PromotionRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const promotionRefusals: Phrases<PromotionRefusal> = {
  ko: {},
  en: {},
};
