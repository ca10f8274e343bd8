import { buyerPays, type Purchase } from '@danchu/domain';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { useHasUsesLeft } from '../../components/promotions/useHasUsesLeft';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { checkoutText } from '../../i18n/text/checkout';
import { promotionText } from '../../i18n/text/promotions';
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
        {coupons.map((coupon) => (
          <CouponOption
            key={coupon.id}
            order={order}
            coupon={coupon}
            isSelected={coupon.id === chosen?.id}
            onSelect={() => onChoose(coupon.id)}
          />
        ))}
        <Checkbox radio label={t('noCoupon')} value={!chosen} onChange={() => onChoose(null)} />
      </Card>
    </Section>
  );
}

interface OptionProps {
  order: Purchase;
  coupon: UsableCoupon;
  isSelected: boolean;
  onSelect: () => void;
}

function CouponOption({ order, coupon: { promotion, status }, isSelected, onSelect }: OptionProps) {
  const t = useText(checkoutText);
  const getPromotionText = useText(promotionText);
  // The use count already includes a locked coupon.
  const isUsedUp = !useHasUsesLeft(promotion) && status !== 'locked';
  return (
    <Checkbox
      radio
      label={t('couponWorth', { discountWon: buyerPays(order, promotion).discount })}
      caption={isUsedUp ? getPromotionText('usedUp') : promotion.title}
      value={isSelected}
      disabled={isUsedUp}
      onChange={onSelect}
    />
  );
}
