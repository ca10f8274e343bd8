import type { PostalAddress, Purchase } from '@danchu/domain';
import { useEffect, useEffectEvent } from 'react';
import { call, useAction, useHasPassed, useOnline } from '../../api';
import { createAppUrl } from '../../integrations/appUrl';
import { visitPayPage } from '../../integrations/payPage';
import type { UsableCoupon } from './useCoupons';

/** Takes the buyer to the gateway and back. The outcome comes through the live order, never from the return. */
export function usePayment({ id: orderId, paymentId, holdEndsAt }: Purchase) {
  const online = useOnline();
  const hasEnded = useHasPassed(holdEndsAt);
  // If this fails, the webhook and the server's own watch still settle the order.
  const check = useAction(() => call('orders', 'checkPayment', { orderId }));

  const pay = useAction(async (address: PostalAddress, coupon: UsableCoupon | undefined) => {
    if (coupon?.status === 'unclaimed')
      await call('events', 'claimCoupon', { promotionId: coupon.promotion.id });
    const couponId = coupon?.id ?? null;
    const returnUrl = createAppUrl(`checkout/${orderId}`);
    const { payUrl } = await call('orders', 'pay', { orderId, address, couponId, returnUrl });
    if (!payUrl) return;
    await visitPayPage(payUrl, returnUrl);
    await check.run();
  });

  const checkPaymentStatus = useEffectEvent(() => {
    if (paymentId || hasEnded) void check.run();
  });
  useEffect(() => {
    if (online) checkPaymentStatus();
  }, [online, hasEnded]);

  return {
    ...pay,
    canPay: online && !hasEnded,
    isAwaited: paymentId !== null && !pay.isPending && !pay.error,
  };
}
