import { FEE_PERCENT, transferOf, type Payout } from '@danchu/domain';
import { useFormat, useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { Divider } from '../Divider';
import { FactRow } from '../FactRow';

export function PayoutLines({
  sums,
}: {
  sums: Pick<Payout, 'itemPrice' | 'shippingFee' | 'fee' | 'bonus' | 'amount'>;
}) {
  const t = useText(payoutText);
  const { won } = useFormat();
  return (
    <>
      <FactRow label={t('itemPrice')} value={won(sums.itemPrice)} />
      <FactRow label={t('shippingFee')} value={won(sums.shippingFee)} />
      <FactRow label={t('fee', { percent: FEE_PERCENT })} value={won(-sums.fee)} />
      {sums.bonus > 0 && (
        <FactRow label={t('bonus')} value={`+${won(sums.bonus)}`} tone="success" />
      )}
      <Divider />
      <FactRow label={t('total')} value={won(transferOf(sums))} strong />
    </>
  );
}
