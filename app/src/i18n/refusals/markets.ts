import type { MarketRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const marketRefusals: Phrases<MarketRefusal> = {
  ko: {},
  en: {},
};
