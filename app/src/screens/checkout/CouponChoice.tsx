import { buyerPays, type Purchase } from '@danchu/domain';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { checkoutText } from '../../i18n/text/checkout';
import type { UsableCoupon } from './useCoupons';

interface Props {
  order: Purchase;
  coupons: UsableCoupon[];
  chosen: UsableCoupon | undefined;
  onChoose: (couponId: string | null) => void;
}

export function CouponChoice({ order, coupons, chosen, onChoose }: Props) {
  const t = useText(checkoutText);
  if (coupons.length === 0) return null;

  return (
    <Section title={t('coupon')}>
      <Card rows role="radiogroup" aria-label={t('coupon')}>
        {coupons.map(({ id, promotion }) => (
          <Checkbox
            key={id}
            radio
            label={t('couponWorth', { discountWon: buyerPays(order, promotion).discount })}
            caption={promotion.title}
            value={id === chosen?.id}
            onChange={() => onChoose(id)}
          />
        ))}
        <Checkbox radio label={t('noCoupon')} value={!chosen} onChange={() => onChoose(null)} />
      </Card>
    </Section>
  );
}
