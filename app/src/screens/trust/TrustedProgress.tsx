import {
  TRUSTED_RULE,
  trustedProgress,
  type ConditionProgress,
  type SellerRecord,
} from '@danchu/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Signal, SIGNAL_ICON_SIZE } from '../../components/sellers/Signal';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { sellerRecordText } from '../../i18n/text/sellerRecord';
import { useGo } from '../../shell/go';
import { colors, space } from '../../theme';

function Mark({ met }: { met: boolean }) {
  const t = useText(sellerRecordText);
  const Icon = met ? CircleCheck : CircleDashed;
  return (
    <View accessible role="img" aria-label={t(met ? 'met' : 'notMet')}>
      <Icon size={SIGNAL_ICON_SIZE} color={met ? colors.success : colors.strongLine} />
    </View>
  );
}

function Condition({ condition, value, target, met }: ConditionProgress) {
  const t = useText(sellerRecordText);
  const go = useGo();
  const title = t(`condition.${condition}`);
  const icon = <Mark met={met} />;

  if (condition === 'payoutAccount') {
    return (
      <Signal icon={icon} title={title}>
        {!met && (
          <Button
            label={t('addAccount')}
            variant="secondary"
            small
            onPress={() => go.to('BankAccount')}
            style={styles.button}
          />
        )}
      </Signal>
    );
  }
  const reached = met ? Math.min(value, target) : value;
  return (
    <Signal
      icon={icon}
      title={title}
      body={condition === 'smooth' ? t('smoothHint', { minWon: TRUSTED_RULE.minPaid }) : undefined}
      trailing={
        <Text variant="caption" tone="soft">
          {t(`progress.${condition}`, { value: reached, target })}
        </Text>
      }
    >
      {!met && value < target && (
        <ProgressBar value={value / target} label={title} style={styles.bar} />
      )}
    </Signal>
  );
}

/** The published rule, with where this seller stands on each part of it. */
export function TrustedProgress({ record }: { record: SellerRecord }) {
  const t = useText(sellerRecordText);
  const conditions = trustedProgress(record, serverNow());
  const count = conditions.filter(({ met }) => !met).length;
  const verdict = count > 0 ? t('toGo', { count }) : t(record.suspended ? 'paused' : 'earned');
  return (
    <Section large title={verdict}>
      <Text tone="soft">{t('rule', TRUSTED_RULE)}</Text>
      <Card style={styles.conditions}>
        {conditions.map((progress) => (
          <Condition key={progress.condition} {...progress} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  conditions: { gap: space.gutter },
  bar: { marginTop: 6 },
  button: { alignSelf: 'flex-start', marginTop: 6 },
});
