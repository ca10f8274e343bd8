import { claimedProfile, type InfluencerApplication } from '@danchu/domain';
import { View } from 'react-native';
import { call } from '../../api';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FactRow } from '../../components/FactRow';
import { SellerCard } from '../../components/sellers/SellerCard';
import { VerifiedHandleLink } from '../../components/sellers/VerifiedHandleLink';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { DecisionButton, Decisions } from './Decisions';

interface Props {
  application: InfluencerApplication;
}

function Claim({ application }: Props) {
  const t = useText(moderationText);
  const format = useFormat();
  const { proofCode, followerClaim, createdAt, decidedAt } = application;
  return (
    <Card>
      {!decidedAt && (
        <View>
          <Text variant="caption" tone="muted">
            {t('check')}
          </Text>
          <Text variant="monoLarge" selectable>
            {proofCode}
          </Text>
        </View>
      )}
      <VerifiedHandleLink verified={claimedProfile(application)} />
      <Divider />
      <FactRow label={t('followerClaim')} value={format.number(followerClaim)} />
      <FactRow label={t('appliedOn')} value={format.date(createdAt)} />
      {decidedAt && <FactRow label={t('approvedOn')} value={format.date(decidedAt)} />}
    </Card>
  );
}

function Choices({
  application: { id: applicationId, userId, socialHandle: handle, state },
}: Props) {
  const t = useText(moderationText);
  if (state === 'approved') {
    return (
      <DecisionButton
        label={t('revoke')}
        variant="danger"
        result={t('revokeResult')}
        onDecide={(reason) => call('admin', 'revokeInfluencer', { userId, reason })}
      />
    );
  }
  const decide = (approve: boolean) => (reason: string) =>
    call('admin', 'decideApplication', { applicationId, approve, reason });
  return (
    <>
      <DecisionButton
        label={t('approve', { handle })}
        variant="primary"
        result={t('approveResult')}
        needsReason={false}
        onDecide={decide(true)}
      />
      <DecisionButton label={t('reject')} result={t('rejectResult')} onDecide={decide(false)} />
    </>
  );
}

export function ApplicationCase({ application }: Props) {
  const t = useText(moderationText);
  const { userId, reason } = application;
  return (
    <>
      <Claim application={application} />
      {reason ? (
        <StatusMessage tone="warning" title={t('earlierRefusal')} message={reason} />
      ) : null}
      <SellerCard sellerId={userId} live />
      <Decisions partyIds={[userId]}>
        <Choices application={application} />
      </Decisions>
    </>
  );
}
