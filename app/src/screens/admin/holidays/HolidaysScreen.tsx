import { dayOf, holidaysOf, type Day, type Holiday, type Holidays } from '@danchu/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { call, serverNow, useRead } from '../../../api';
import { holidayCalendar } from '../../../api/queries/admin';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ReadView } from '../../../components/ReadView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat, useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminHolidayText } from '../../../i18n/text/adminHolidays';
import { useGo } from '../../../shell/go';
import { HolidayRow } from './HolidayRow';
import { HolidaySheet } from './HolidaySheet';
import { HolidayWarning } from './HolidayWarning';

export function HolidaysScreen() {
  const t = useText(adminHolidayText);
  const go = useGo();
  const calendar = useRead(holidayCalendar, { live: true });
  const [editing, setEditing] = useState<Holiday | null>(null);
  const table = <Table holidays={holidaysOf(calendar.data)} onEdit={setEditing} />;

  return (
    <Screen
      title={useText(adminText)('holidays')}
      width="form"
      actions={
        <IconButton
          icon={Plus}
          label={t('add')}
          onPress={() => setEditing({ day: '', name: '' })}
        />
      }
      footer={<Button label={t('paste')} onPress={() => go.to('AdminHolidayImport')} />}
    >
      <HolidayWarning />
      {calendar.status === 'ready' ? table : <ReadView read={calendar}>{() => null}</ReadView>}
      {editing && <HolidaySheet holiday={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const yearOf = (day: Day) => day.slice(0, 4);

function Table({ holidays, onEdit }: { holidays: Holidays; onEdit: (holiday: Holiday) => void }) {
  const t = useText(adminHolidayText);
  const format = useFormat();
  const [chosenYear, setYear] = useState(() => yearOf(dayOf(serverNow())));
  const [removing, setRemoving] = useState<Day | null>(null);

  const all = Object.entries(holidays)
    .sort()
    .map(([day, name]) => ({ day, name }));
  const years = [...new Set(all.map(({ day }) => yearOf(day)))];
  const year = years.includes(chosenYear) ? chosenYear : years.at(-1);
  const removeLabel = (day: Day) => t('remove', { day: format.date(day) });
  if (!year) return <EmptyState icon={CalendarDays} title={t('none')} body={t('about')} />;

  return (
    <>
      <Text tone="soft">{t('about')}</Text>
      <ChipRow wrap>
        {years.map((one) => (
          <Chip key={one} label={one} selected={one === year} onPress={() => setYear(one)} />
        ))}
      </ChipRow>
      <Card rows>
        {all
          .filter(({ day }) => yearOf(day) === year)
          .map((holiday) => (
            <HolidayRow
              key={holiday.day}
              holiday={holiday}
              onPress={() => onEdit(holiday)}
              trailing={
                <IconButton
                  icon={Trash}
                  label={removeLabel(holiday.day)}
                  onPress={() => setRemoving(holiday.day)}
                />
              }
            />
          ))}
      </Card>
      {removing && (
        <ConfirmSheet
          open
          danger
          title={t('removeTitle')}
          message={t('removeBody')}
          confirmLabel={removeLabel(removing)}
          onConfirm={() => call('admin', 'removeHoliday', { day: removing })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
