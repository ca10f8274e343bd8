import type { Dispute, Statement } from '@danchu/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/PhotoStrip';
import { Section } from '../../components/Section';
import { SellerName } from '../../components/sellers/SellerName';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { space } from '../../theme';

/** The buyer's report and all that either side added, oldest first. */
export function Statements({ dispute, children }: { dispute: Dispute; children?: ReactNode }) {
  const t = useText(disputeText);
  const format = useFormat();
  const report: Statement = { ...dispute, by: 'buyer' };
  const statements = [report, ...dispute.statements].sort(
    (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
  );

  return (
    <Section title={t('evidence')} caption={t('privacy')}>
      {statements.map((statement) => (
        <Card key={statement.id}>
          <View style={styles.author}>
            <Tag label={t(statement.by)} tone={statement.by === 'buyer' ? 'amber' : 'neutral'} />
            <SellerName sellerId={dispute[`${statement.by}Id`]} variant="captionStrong" />
          </View>
          {statement === report && <Text variant="strong">{t(dispute.reason)}</Text>}
          {statement.note ? <Text selectable>{statement.note}</Text> : null}
          <PhotoStrip photoKeys={statement.photoKeys} />
          <Text variant="caption" tone="muted">
            {format.dateTime(statement.createdAt)}
          </Text>
        </Card>
      ))}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
