import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { usePages } from '../../api';
import { suspensionsIn } from '../../api/queries/trust';
import { DecisionQueue } from '../../components/DecisionQueue';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { SellerName } from '../../components/sellers/SellerName';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { Age } from './Age';
import { SuspensionCase } from './SuspensionCase';

const TABS = ['under_review', 'banned'] as const;

export function SuspensionsScreen() {
  const t = useText(moderationText);
  const [tab, setTab] = useState<(typeof TABS)[number]>('under_review');
  const pages = usePages(suspensionsIn(tab), { live: true });

  return (
    <DecisionQueue
      title={t('suspensions')}
      pages={pages}
      header={
        <SegmentedTabs
          tabs={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      empty={<EmptyState icon={UserX} title={t(`none.${tab}`)} body={t('noSuspensionsBody')} />}
      renderSummary={({ id, reason, createdAt }) => (
        <>
          <SellerName sellerId={id} />
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {reason}
          </Text>
          <Age since={createdAt} />
        </>
      )}
      renderCase={(suspension) => <SuspensionCase suspension={suspension} />}
    />
  );
}
