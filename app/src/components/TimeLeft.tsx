import { SECOND } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../api/clock';
import { useFormat, useText } from '../i18n';
import { timeText } from '../i18n/text/time';
import { space } from '../theme';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  until: Date;
  /** When the wait began. With it, a bar shows the share that is left. */
  from?: Date | null;
  /** Words the time left, as in "Ship within 1 day 4 hours". */
  label?: (timeLeft: string) => string;
  passedLabel?: string;
}

/** A deadline as time left on the server's clock, with its date under it. */
export function TimeLeft({ until, from, label, passedLabel }: Props) {
  const t = useText(timeText);
  const format = useFormat();
  const left = until.getTime() - useNow(15 * SECOND).getTime();
  const span = format.timeLeft(left);
  const words = left > 0 ? (label?.(span) ?? t('left', { span })) : (passedLabel ?? t('passed'));

  return (
    <View>
      <Text variant="strong" tone={left > 0 ? 'main' : 'danger'}>
        {words}
      </Text>
      <Text variant="caption" tone="soft">
        {t('until', { time: format.dateTime(until) })}
      </Text>
      {from && (
        <ProgressBar
          value={left / (until.getTime() - from.getTime())}
          label={words}
          tone="amber"
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: space.sm } });
