import type { DrawRefusal } from '@danchu/domain';
import type { Phrases } from '../catalogue';

export const drawRefusals: Phrases<DrawRefusal> = {
  ko: {},
  en: {},
};
