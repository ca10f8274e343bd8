import type { Dispute } from '@danchu/domain';
import Scale from 'lucide-react-native/icons/scale';
import { usePages, useRead } from '../../api';
import { openDisputes, orderById } from '../../api/queries/orders';
import { DecisionQueue } from '../../components/DecisionQueue';
import { EmptyState } from '../../components/EmptyState';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { DisputeCase } from './DisputeCase';

export function AdminDisputesScreen() {
  const t = useText(disputeText);
  return (
    <DecisionQueue
      title={t('queue')}
      pages={usePages(openDisputes, { live: true })}
      empty={<EmptyState icon={Scale} title={t('queueEmpty')} body={t('queueEmptyBody')} />}
      renderSummary={(dispute) => <Summary dispute={dispute} />}
      renderCase={(dispute) => <DisputeCase key={dispute.id} dispute={dispute} />}
    />
  );
}

function Summary({ dispute }: { dispute: Dispute }) {
  const t = useText(disputeText);
  const format = useFormat();
  const order = useRead(orderById(dispute.orderId)).data;
  return (
    <>
      <Text variant="strong" numberOfLines={1}>
        {dispute.title}
      </Text>
      <Text variant="caption" tone="soft">
        {t(dispute.reason)} · {format.won(dispute.total)}
      </Text>
      <Text variant="caption" tone="soft">
        {format.dateTime(dispute.createdAt)}
      </Text>
      {order?.itemReturn && <Tag label={t('returnInProgress')} tone="amber" />}
    </>
  );
}
