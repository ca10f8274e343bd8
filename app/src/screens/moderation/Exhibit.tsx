import type { ReportCase } from '@danchu/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { moderationText } from '../../i18n/text/moderation';
import { useGo } from '../../shell/go';

export function Exhibit({
  reportCase: { subject, subjectId, exhibit },
}: {
  reportCase: ReportCase;
}) {
  const t = useText(moderationText);
  const go = useGo();
  return (
    <Card>
      <View>
        <Text variant="heading" heading={2}>
          {exhibit.title}
        </Text>
        <Text variant="caption" tone="muted">
          {t('asReported')}
        </Text>
      </View>
      <PhotoStrip photoKeys={exhibit.photoKeys} />
      {exhibit.text ? <Text tone="soft">{exhibit.text}</Text> : null}
      {subject === 'item' && (
        <Button
          label={t('openItem')}
          variant="secondary"
          small
          onPress={() => go.to('Item', { itemId: subjectId })}
        />
      )}
    </Card>
  );
}
