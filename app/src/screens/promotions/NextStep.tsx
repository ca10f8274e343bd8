import type { Promotion } from '@danchu/domain';
import { call, useAction, useHasPassed, useOnline, useRead } from '../../api';
import { claimedCoupon } from '../../api/queries/promotions';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useHasUsesLeft } from '../../components/promotions/useHasUsesLeft';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { promotionText } from '../../i18n/text/promotions';
import { useMemberAction, useMyId } from '../../session';
import { useGo } from '../../shell/go';

/** What a member can do about a promotion now, or why there is nothing to do. */
export function NextStep({ promotion }: { promotion: Promotion }) {
  const t = useText(promotionText);
  const go = useGo();
  const hasStarted = useHasPassed(promotion.startsAt);
  const hasEnded = useHasPassed(promotion.endsAt);
  const hasUsesLeft = useHasUsesLeft(promotion);

  if (hasEnded || !promotion.active) return <StatusMessage title={t('ended')} />;
  if (!hasStarted) return <StatusMessage title={t('notStarted')} />;
  if (!hasUsesLeft) return <StatusMessage title={t('usedUp')} />;
  if (promotion.kind === 'coupon') return <Claim promotionId={promotion.id} />;
  return <Button label={t('sell')} onPress={() => go.to('Sell')} />;
}

function Claim({ promotionId }: { promotionId: string }) {
  const t = useText(promotionText);
  const go = useGo();
  const isOnline = useOnline();
  const myId = useMyId();
  const { data: coupon } = useRead(myId ? claimedCoupon(myId, promotionId) : null, { live: true });
  const claim = useAction(() => call('events', 'claimCoupon', { promotionId }));
  const onClaim = useMemberAction(() => claim.run());

  if (coupon?.usedOrderId) return <StatusMessage title={t('alreadyUsed')} />;
  return coupon || claim.hasSucceeded ? (
    <>
      <StatusMessage tone="success" title={t('claimed')} message={t('claimedBody')} />
      <Button label={t('browse')} variant="dark" onPress={() => go.to('Search', {})} />
    </>
  ) : (
    <>
      <ErrorMessage error={claim.error} />
      <Button label={t('claim')} busy={claim.isPending} disabled={!isOnline} onPress={onClaim} />
    </>
  );
}
