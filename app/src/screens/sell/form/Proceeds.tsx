import { FEE_PERCENT, priceField, sellerGets, shippingFeeField, transferOf } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FactRow } from '../../../components/FactRow';
import { useBenefitText } from '../../../components/promotions/useBenefitText';
import { useRunningBonus } from '../../../components/promotions/useRunningBonus';
import { StatusMessage } from '../../../components/StatusMessage';
import { Text } from '../../../components/Text';
import { useFormat, useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import type { SectionProps } from './values';

const pricesSchema = v.object({ itemPrice: priceField, shippingFee: shippingFeeField });

/** What will reach the seller's bank, worked out as they type. */
export function Proceeds({ control }: SectionProps) {
  const t = useText(sellText);
  const format = useFormat();
  const benefitText = useBenefitText();
  const [itemPrice, shippingFee] = useWatch({ control, name: ['price', 'shippingFee'] });
  const checked = v.safeParse(pricesSchema, { itemPrice, shippingFee });
  const prices = checked.success ? checked.output : null;
  const bonus = useRunningBonus(prices?.itemPrice ?? null);
  const benefit = bonus && benefitText(bonus.promotion);

  return (
    <>
      <Card>
        {prices ? (
          <Lines prices={prices} bonus={bonus?.worth ?? 0} />
        ) : (
          <FactRow strong label={t('youReceive')} value="–" />
        )}
        <Text variant="caption" tone="muted">
          {t('proceedsHint', { percent: FEE_PERCENT })}
        </Text>
      </Card>
      {benefit && (
        <StatusMessage
          tone="success"
          icon={Gift}
          title={[benefit.headline, benefit.cap].filter(Boolean).join(' · ')}
          message={t('bonusTerms', { time: format.dateTime(bonus.promotion.endsAt) })}
        />
      )}
    </>
  );
}

function Lines({ prices, bonus }: { prices: v.InferOutput<typeof pricesSchema>; bonus: number }) {
  const t = useText(sellText);
  const { won } = useFormat();
  const { fee, amount } = sellerGets(prices);
  return (
    <>
      <FactRow label={t('priceAndShipping')} value={won(amount + fee)} />
      <FactRow label={t('fee', { percent: FEE_PERCENT })} value={won(-fee)} />
      {bonus > 0 && <FactRow label={t('bonus')} value={`+${won(bonus)}`} tone="success" />}
      <Divider />
      <FactRow strong label={t('youReceive')} value={won(transferOf({ amount, bonus }))} />
    </>
  );
}
