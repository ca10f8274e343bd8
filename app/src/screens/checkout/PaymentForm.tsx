import { buyerPays, type Address, type Purchase } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useHasPassed } from '../../api';
import { AddressPicker } from '../../components/addresses/AddressPicker';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FactRow } from '../../components/FactRow';
import { ItemRow } from '../../components/items/ItemRow';
import { PriceLines } from '../../components/orders/PriceLines';
import { StepButton } from '../../components/orders/StepButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SellerCard } from '../../components/sellers/SellerCard';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { checkoutText } from '../../i18n/text/checkout';
import { CouponChoice } from './CouponChoice';
import { useCoupons } from './useCoupons';
import { usePayment } from './usePayment';

export function PaymentForm({ order }: { order: Purchase }) {
  const t = useText(checkoutText);
  const payment = usePayment(order);
  const hasHoldEnded = useHasPassed(order.holdEndsAt);
  const { coupons, isLoading } = useCoupons(order);
  const [address, setAddress] = useState<Address | null>(null);
  const [couponId, setCouponId] = useState(order.couponId);
  const coupon = coupons.find(({ id }) => id === couponId);
  const sums = buyerPays(order, coupon?.promotion ?? null);
  // Until the selected coupon has loaded, Pay would charge the full price.
  const isCouponLoading = Boolean(couponId) && isLoading;

  const footer = (
    <>
      <ErrorMessage error={payment.error} />
      {!address && (
        <Text variant="caption" tone="soft" center>
          {t('addressNeeded')}
        </Text>
      )}
      <Button
        label={t('pay', { totalWon: sums.total })}
        busy={payment.isPending}
        disabled={!payment.canPay || !address || isCouponLoading}
        onPress={() => address && payment.run(address, coupon)}
      />
    </>
  );

  return (
    <Screen title={t('title')} width="form" footer={footer}>
      {order.holdEndsAt && (
        <Card inset>
          <FactRow
            label={t(hasHoldEnded ? 'ended.expire' : 'held')}
            value={<Countdown until={order.holdEndsAt} />}
          />
        </Card>
      )}
      {payment.isAwaited && (
        <StatusMessage tone="amber" title={t('waiting')} message={t('waitingBody')} />
      )}
      <ItemRow listing={order.listing} />
      <Section title={t('address')}>
        <AddressPicker value={address} preferred={order.addressSnapshot} onChange={setAddress} />
      </Section>
      <CouponChoice order={order} coupons={coupons} chosen={coupon} onChoose={setCouponId} />
      <Card>
        <PriceLines itemPrice={order.itemPrice} shippingFee={order.shippingFee} {...sums} />
      </Card>
      <StatusMessage
        tone="success"
        icon={ShieldCheck}
        title={t('escrow')}
        message={t('escrowBody')}
      />
      <SellerCard sellerId={order.sellerId} />
      <Text variant="caption" tone="muted">
        {t('notAParty')}
      </Text>
      <StepButton order={order} side="buyer" event="let_go" variant="quiet" />
    </Screen>
  );
}
