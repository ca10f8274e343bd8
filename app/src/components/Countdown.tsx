import { useNow } from '../api/clock';
import { useFormat } from '../i18n';
import { Text, type TextProps } from './Text';

/** A ticking clock on the server's time. Only this text redraws each second. */
export function Countdown({ until, ...rest }: { until: Date } & TextProps) {
  const format = useFormat();
  const now = useNow();
  return (
    <Text role="timer" variant="mono" {...rest}>
      {format.clock(until.getTime() - now.getTime())}
    </Text>
  );
}
