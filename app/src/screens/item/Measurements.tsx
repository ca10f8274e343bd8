import { MEASUREMENTS, type Evidence } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { measurementText, useText } from '../../i18n';
import { evidenceText } from '../../i18n/text/evidence';

export function Measurements({ evidence: { measurements } }: { evidence: Evidence }) {
  const t = useText(evidenceText);
  const nameOf = useText(measurementText);
  const taken = MEASUREMENTS.filter((name) => measurements[name]);
  if (taken.length === 0) return null;
  return (
    <Section title={t('measurements')} caption={t('measurementsCaption')}>
      <Card style={styles.measurements}>
        {taken.map((name) => (
          <View key={name} accessible style={styles.measurement}>
            <Text variant="caption" tone="muted">
              {nameOf(name)}
            </Text>
            <Text variant="strong">{`${measurements[name]} cm`}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  measurements: { flexDirection: 'row', flexWrap: 'wrap' },
  measurement: { minWidth: 68 },
});
