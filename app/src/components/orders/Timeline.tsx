import { CARRIERS, type TimelineEntry } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useFormat, useLocale, useText } from '../../i18n';
import { timelineText } from '../../i18n/text/orderProgress';
import { orderText } from '../../i18n/text/orders';
import { colors, radius, space } from '../../theme';
import { Section } from '../Section';
import { Text } from '../Text';

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const t = useText(orderText);
  return (
    <Section title={t('history')}>
      <View role="list">
        {entries.map((entry, index) => (
          <Entry key={index} entry={entry} isLatest={index === entries.length - 1} />
        ))}
      </View>
    </Section>
  );
}

function Entry({
  entry: { event, happenedAt, note, parcel },
  isLatest,
}: {
  entry: TimelineEntry;
  isLatest: boolean;
}) {
  const eventName = useText(timelineText);
  const format = useFormat();
  const locale = useLocale();
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, isLatest && styles.latestDot]} />
        {!isLatest && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !isLatest && styles.followed]}>
        <Text variant={isLatest ? 'strong' : 'body'}>{eventName(event)}</Text>
        {note ? (
          <Text variant="caption" tone="soft">
            {note}
          </Text>
        ) : null}
        {parcel && (
          <Text variant="caption" tone="soft">
            {CARRIERS[parcel.carrier].name[locale]} {parcel.trackingNo}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {format.dateTime(happenedAt)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', top: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.strongLine },
  latestDot: { backgroundColor: colors.amber },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  words: { flex: 1 },
  followed: { paddingBottom: space.lg },
});
