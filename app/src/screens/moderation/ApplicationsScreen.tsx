import { bareHandle, type InfluencerApplication } from '@danchu/domain';
import { useState } from 'react';
import { usePages } from '../../api';
import { applicationsIn, approvalsOfHandle } from '../../api/queries/trust';
import { DecisionQueue } from '../../components/DecisionQueue';
import { EmptyState } from '../../components/EmptyState';
import { Input } from '../../components/forms/Input';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { SellerName } from '../../components/sellers/SellerName';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { platformText } from '../../i18n/text/sellers';
import { Age } from './Age';
import { ApplicationCase } from './ApplicationCase';

const TABS = ['pending', 'approved'] as const;

function Summary({ application }: { application: InfluencerApplication }) {
  const platformName = useText(platformText);
  return (
    <>
      <Text variant="strong" numberOfLines={1}>{`@${application.socialHandle}`}</Text>
      <SellerName sellerId={application.userId} variant="caption" />
      <Age since={application.createdAt} after={platformName(application.platform)} />
    </>
  );
}

export function ApplicationsScreen() {
  const t = useText(moderationText);
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const [typed, setTyped] = useState('');
  const handle = tab === 'approved' && bareHandle(typed);
  const pages = usePages(handle ? approvalsOfHandle(handle) : applicationsIn(tab), { live: true });

  return (
    <DecisionQueue
      title={t('applications')}
      pages={pages}
      header={
        <>
          <SegmentedTabs
            tabs={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'approved' && (
            <Input
              label={t('findHandle')}
              placeholder={t('findHandle')}
              value={typed}
              onChangeText={setTyped}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </>
      }
      empty={<EmptyState title={t(`none.${tab}`)} body={t('noApplicationsBody')} />}
      renderSummary={(application) => <Summary application={application} />}
      renderCase={(application) => <ApplicationCase application={application} />}
    />
  );
}
