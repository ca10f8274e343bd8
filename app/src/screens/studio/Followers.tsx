import { dayOf, followersByDay, HOUR, type User } from '@danchu/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useRead } from '../../api';
import { followerHistoryOf } from '../../api/queries/studio';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { space } from '../../theme';
import { CHART_HEIGHT, FollowerChart } from './FollowerChart';

const SPANS = [7, 30, 90];

export function Followers({ influencer }: { influencer: User }) {
  const t = useText(studioText);
  const format = useFormat();
  const today = dayOf(useNow(HOUR));
  const [days, setDays] = useState(30);
  const history = useRead(followerHistoryOf(influencer.id), { live: true });
  // One day more, for the figure that the span started from.
  const figures = useMemo(
    () => followersByDay(history.data, today, days + 1),
    [history.data, today, days],
  );
  const change = influencer.followerCount - (figures[0]?.count ?? 0);
  const signed = `${change > 0 ? '+' : '−'}${format.number(Math.abs(change))}`;

  return (
    <Card>
      <View>
        <Text variant="control" tone="soft" heading={2}>
          {t('followers')}
        </Text>
        <View style={styles.figures}>
          <Text variant="figure">{format.number(influencer.followerCount)}</Text>
          {history.status === 'ready' && (
            <Text variant="captionStrong" tone={change > 0 ? 'success' : 'muted'}>
              {t(change === 0 ? 'noChange' : 'change', { change: signed, count: days })}
            </Text>
          )}
        </View>
      </View>
      {history.status === 'loading' && <Skeleton style={styles.skeleton} />}
      {history.status === 'failed' && (
        <ErrorMessage error={history.error} onRetry={history.retry} />
      )}
      {history.status === 'ready' && <FollowerChart figures={figures} />}
      <ChipRow wrap>
        {SPANS.map((span) => (
          <Chip
            key={span}
            label={t('days', { count: span })}
            selected={span === days}
            onPress={() => setDays(span)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  skeleton: { height: CHART_HEIGHT + space.gutter },
});
