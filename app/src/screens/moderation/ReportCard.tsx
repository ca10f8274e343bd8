import type { Report } from '@danchu/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/PhotoStrip';
import { useSeller } from '../../components/sellers/useSeller';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { reportReasonText } from '../../i18n/text/reports';
import { useGo } from '../../shell/go';
import { Age } from './Age';

export function ReportCard({ report }: { report: Report }) {
  const t = useText(moderationText);
  const reasonName = useText(reportReasonText);
  const go = useGo();
  const reporter = useSeller(report.reporterId);
  const { orderId, note } = report;
  return (
    <Card>
      {orderId && <Tag label={t('fromBuyer')} tone="danger" />}
      <View>
        <Text variant="strong">{reasonName(report.reason)}</Text>
        <Age since={report.createdAt} after={reporter?.nickname} />
      </View>
      {note ? <Text>{note}</Text> : null}
      <PhotoStrip photoKeys={report.photoKeys} />
      {orderId && (
        <Button
          label={t('openOrder')}
          variant="secondary"
          small
          onPress={() => go.to('Order', { orderId })}
        />
      )}
    </Card>
  );
}
