import type { Promotion } from '@danchu/domain';
import { useFormat, useText } from '../../i18n';
import { benefitText } from '../../i18n/text/benefits';

/** What a promotion gives, in the reader's language. Its title is the operator's own words. */
export function useBenefitText() {
  const t = useText(benefitText);
  const format = useFormat();
  return ({ kind, value, valueType, capPerOrder, endsAt }: Promotion) => {
    const isPercent = valueType === 'percent';
    return {
      headline: t(kind, { worth: isPercent ? `${value}%` : format.won(value) }),
      cap: isPercent ? t('cap', { capWon: capPerOrder }) : null,
      until: t('until', { time: format.dateTime(endsAt) }),
    };
  };
}
