import type { ReportCase } from '@danchu/domain';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { usePages } from '../../api';
import { openCases } from '../../api/queries/trust';
import { DecisionQueue } from '../../components/DecisionQueue';
import { EmptyState } from '../../components/EmptyState';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { reportReasonText } from '../../i18n/text/reports';
import { space } from '../../theme';
import { Age } from './Age';
import { ReportedCase } from './ReportedCase';

function Summary({ reportCase }: { reportCase: ReportCase }) {
  const t = useText(moderationText);
  const reasonName = useText(reportReasonText);
  const { subject, exhibit, orderId, reasons, reportCount, openedAt } = reportCase;
  return (
    <>
      <View style={styles.tags}>
        <Tag label={t(`subject.${subject}`)} />
        {orderId && <Tag label={t('fromBuyer')} tone="danger" />}
      </View>
      <Text variant="strong" numberOfLines={1}>
        {exhibit.title}
      </Text>
      <Text variant="caption" tone="soft" numberOfLines={1}>
        {reasons.map((reason) => reasonName(reason)).join(', ')}
      </Text>
      <Age since={openedAt} after={t('reportCount', { count: reportCount })} />
    </>
  );
}

export function ReportsScreen() {
  const t = useText(moderationText);
  const pages = usePages(openCases, { live: true });
  return (
    <DecisionQueue
      title={t('reports')}
      pages={pages}
      empty={<EmptyState icon={Flag} title={t('noReports')} body={t('noReportsBody')} />}
      renderSummary={(reportCase) => <Summary reportCase={reportCase} />}
      renderCase={(reportCase) => <ReportedCase reportCase={reportCase} />}
    />
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', gap: space.xs } });
