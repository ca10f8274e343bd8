import type { Day } from '@danchu/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { colors, space, typography } from '../../theme';
import { axisFor } from './axis';

export const CHART_HEIGHT = 112;
/** Puts each rule level with the middle of its label. */
const MARGIN = typography.label.lineHeight / 2;

export function FollowerChart({ figures }: { figures: { day: Day; count: number }[] }) {
  const t = useText(studioText);
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [first, last] = [figures[0], figures.at(-1)];
  if (!first || !last) return null;

  const axis = axisFor(figures.map(({ count }) => count));
  const [top, , bottom] = axis;
  const right = width - MARGIN;
  const yOf = (count: number) =>
    MARGIN + ((top - count) / (top - bottom)) * (CHART_HEIGHT - 2 * MARGIN);
  const points = figures.map(
    ({ count }, at) => `${(at / (figures.length - 1)) * right} ${yOf(count)}`,
  );
  const trend = `M${points.join('L')}`;
  const [from, to] = [format.shortDay(first.day), format.shortDay(last.day)];
  const summary = t('chart', {
    from,
    to,
    first: format.number(first.count),
    last: format.number(last.count),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          <Path d={`${trend}V${yOf(bottom)}H0Z`} fill={colors.amber} fillOpacity={0.14} />
          <Path
            d={axis.map((count) => `M0 ${yOf(count)}H${right}`).join('')}
            stroke={colors.line}
          />
          <Path
            d={trend}
            fill="none"
            stroke={colors.amberPressed}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={right} cy={yOf(last.count)} r={4} fill={colors.amberPressed} />
        </Svg>
        <View style={styles.days}>
          <Text variant="label" tone="muted">
            {from}
          </Text>
          <Text variant="label" tone="muted">
            {to}
          </Text>
        </View>
      </View>
      <View style={styles.axis}>
        {axis.map((count) => (
          <Text key={count} variant="label" tone="muted">
            {format.number(count)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs },
  plot: { flex: 1, gap: space.xs },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  axis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
});
