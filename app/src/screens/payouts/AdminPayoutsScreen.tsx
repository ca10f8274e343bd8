import { transferOf, type Payout } from '@danchu/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { call, useOnline, usePages } from '../../api';
import { payoutsIn } from '../../api/queries/payouts';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FactRow } from '../../components/FactRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { SellerName } from '../../components/sellers/SellerName';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { payoutText } from '../../i18n/text/payouts';
import { space } from '../../theme';
import { PayoutCard } from './PayoutCard';

const QUEUES = ['scheduled', 'held', 'failed'] as const;

export function AdminPayoutsScreen() {
  const t = useText(payoutText);
  const online = useOnline();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('scheduled');
  const [releasing, setReleasing] = useState(false);
  const [retrying, setRetrying] = useState<Payout | null>(null);

  async function release() {
    const { released } = await call('admin', 'releasePayouts', {});
    showToast(t('released', { count: released }));
  }

  return (
    <Screen
      title={t('title')}
      width="form"
      scroll={false}
      footer={
        queue === 'scheduled' && (
          <Button label={t('release')} disabled={!online} onPress={() => setReleasing(true)} />
        )
      }
    >
      <PagedList
        pages={usePages(payoutsIn(queue), { live: true })}
        gap={space.md}
        header={
          <SegmentedTabs
            tabs={QUEUES.map((value) => ({ value, label: t(`queue.${value}`) }))}
            value={queue}
            onChange={setQueue}
          />
        }
        empty={<EmptyState icon={Wallet} title={t('queueEmpty')} body={t('queueEmptyBody')} />}
        renderItem={(payout) => (
          <PayoutCard payout={payout}>
            <FactRow
              label={t('seller')}
              value={<SellerName sellerId={payout.sellerId} variant="body" />}
            />
            {payout.state === 'failed' && (
              <Button
                label={t('retry')}
                variant="secondary"
                small
                disabled={!online}
                onPress={() => setRetrying(payout)}
              />
            )}
          </PayoutCard>
        )}
      />
      <ConfirmSheet
        open={releasing}
        title={t('releaseTitle')}
        message={t('releaseResult')}
        confirmLabel={t('releaseNow')}
        onConfirm={release}
        onClose={() => setReleasing(false)}
      />
      {retrying && (
        <ConfirmSheet
          open
          title={t('retryTitle')}
          message={t('retryResult')}
          confirmLabel={t('retryNow', { amountWon: transferOf(retrying) })}
          onConfirm={() => call('admin', 'retryPayout', { orderId: retrying.orderId })}
          onClose={() => setRetrying(null)}
        />
      )}
    </Screen>
  );
}
