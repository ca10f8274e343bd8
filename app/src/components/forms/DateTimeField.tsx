import { dayOf, HOUR } from '@danchu/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api/clock';
import { commonText, useFormat, useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { space } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Calendar } from './Calendar';
import { Field, type Labelled } from './Field';
import { Input } from './Input';
import { PickerBox } from './PickerBox';
import { seoulTimeOn } from './seoulTime';
import { useField, type Bound } from './useField';

const nextFullHour = (): Date => new Date(Math.ceil(serverNow().getTime() / HOUR) * HOUR);

/** A day and time in Seoul, whatever the device's zone. Its value is an ISO string. */
export function DateTimeField<Typed extends FieldValues>({
  control,
  name,
  disabled,
  ...labelled
}: Bound<Typed> & Labelled & { disabled?: boolean }) {
  const t = useText(formText);
  const format = useFormat();
  const { value, onChange, frameRef, error } = useField({ control, name });
  const [editing, setEditing] = useState<Date | null>(null);
  const chosen = value ? new Date(value) : undefined;

  return (
    <Field ref={frameRef} hint={t('seoulTime')} {...labelled} error={error}>
      <PickerBox
        label={labelled.label}
        chosen={chosen && `${format.date(chosen)} ${format.time(chosen)}`}
        icon={CalendarDays}
        invalid={error !== undefined}
        disabled={disabled}
        onPress={() => setEditing(chosen ?? nextFullHour())}
      />
      {editing && (
        <DateTimeSheet
          title={labelled.label}
          start={editing}
          onChoose={(time) => onChange(time.toISOString())}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
}

interface SheetProps {
  title: string;
  start: Date;
  onChoose: (time: Date) => void;
  onClose: () => void;
}

function DateTimeSheet({ title, start, onChoose, onClose }: SheetProps) {
  const t = useText(formText);
  const common = useText(commonText);
  const format = useFormat();
  const [day, setDay] = useState(dayOf(start));
  const [typed, setTyped] = useState(format.time(start));
  const [refused, setRefused] = useState<string>();
  const invalid = refused === typed;

  const finish = () => {
    const time = seoulTimeOn(day, typed);
    if (!time) return setRefused(typed);
    onChoose(time);
    onClose();
  };

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        <Field
          label={t('time')}
          aside={
            <Text variant="caption" tone="muted" style={styles.timeHint}>
              {t('timeHint')}
            </Text>
          }
          error={invalid ? t('invalidTime') : undefined}
        >
          <View style={styles.timeRow}>
            <View style={styles.half}>
              <Input
                label={t('time')}
                mono
                inputMode="numeric"
                selectTextOnFocus
                value={typed}
                invalid={invalid}
                onChangeText={setTyped}
                onSubmitEditing={finish}
              />
            </View>
            <Button label={common('done')} onPress={finish} style={styles.half} />
          </View>
        </Field>
      }
    >
      <Calendar value={day} today={dayOf(serverNow())} onChange={setDay} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timeHint: { maxWidth: '75%', textAlign: 'right' },
  // A one-row footer leaves room for a six-week month on a 568 pt screen.
  timeRow: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
