import type { TrustRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const trustRefusals: Phrases<TrustRefusal> = {
  ko: {},
  en: {},
};
