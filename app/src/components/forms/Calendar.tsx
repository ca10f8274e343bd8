import { dayAfter, type Day } from '@danchu/domain';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { colors, radius, size, space } from '../../theme';
import { IconButton } from '../IconButton';
import { MAX_BAR_TEXT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';

/** Six weeks hold any month, so the calendar keeps its height from one to the next. */
const CELLS = 42;

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

interface Props {
  value: Day;
  today: Day;
  onChange: (day: Day) => void;
}

export function Calendar({ value, today, onChange }: Props) {
  const t = useText(formText);
  const format = useFormat();
  const [month, setMonth] = useState(firstOfMonth(value));
  const lead = parseISO(month).getDay();
  const days = Array.from({ length: CELLS }, (_, cell) => dayAfter(month, cell - lead));

  return (
    <View style={styles.calendar}>
      <View style={styles.head}>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => setMonth(firstOfMonth(dayAfter(month, -1)))}
        />
        <Text variant="strong" aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setMonth(firstOfMonth(dayAfter(month, 31)))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            center
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={styles.cell}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {days.map((day) => (
          <View key={day} style={[styles.cell, styles.dayCell]}>
            {firstOfMonth(day) === month && (
              <Touchable
                role="radio"
                aria-label={format.date(day)}
                aria-checked={day === value}
                onPress={() => onChange(day)}
                style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
              >
                <Text
                  tone={day === value ? 'inverse' : 'main'}
                  maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
                >
                  {Number(day.slice(8))}
                </Text>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: space.xs, marginHorizontal: -14 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  dayCell: { alignItems: 'center', height: size.touch },
  day: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.inset },
  chosen: { backgroundColor: colors.text },
});
