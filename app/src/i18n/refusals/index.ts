import type { Locale, RefusalCode } from '@danchu/domain';
import { defineText } from '../catalogue';
import { accountRefusals } from './accounts';
import { commonRefusals } from './common';
import { drawRefusals } from './draws';
import { fieldRefusals } from './fields';
import { holidayRefusals } from './holidays';
import { itemRefusals } from './items';
import { marketRefusals } from './markets';
import { moneyRefusals } from './money';
import { orderRefusals } from './orders';
import { promotionRefusals } from './promotions';
import { searchRefusals } from './search';
import { trustRefusals } from './trust';
import { wardrobeRefusals } from './wardrobes';

const refusalsIn = (locale: Locale) => ({
  ...accountRefusals[locale],
  ...commonRefusals[locale],
  ...drawRefusals[locale],
  ...fieldRefusals[locale],
  ...holidayRefusals[locale],
  ...itemRefusals[locale],
  ...marketRefusals[locale],
  ...moneyRefusals[locale],
  ...orderRefusals[locale],
  ...promotionRefusals[locale],
  ...searchRefusals[locale],
  ...trustRefusals[locale],
  ...wardrobeRefusals[locale],
});

export const refusalText = defineText<RefusalCode>({ ko: refusalsIn('ko'), en: refusalsIn('en') });
