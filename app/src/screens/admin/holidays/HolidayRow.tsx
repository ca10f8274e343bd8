import type { Holiday } from '@danchu/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useFormat, useLocale, useText } from '../../../i18n';
import { holidayNameIn } from '../../../i18n/holidayNames';
import { adminHolidayText } from '../../../i18n/text/adminHolidays';

interface Props {
  holiday: Holiday;
  trailing: ReactNode;
  onPress?: () => void;
}

export function HolidayRow({ holiday: { day, name }, ...row }: Props) {
  const t = useText(adminHolidayText);
  const format = useFormat();
  return (
    <ListRow
      {...row}
      title={holidayNameIn(useLocale(), name) || t('unnamed')}
      caption={`${format.date(day)} (${format.weekday(day)})`}
    />
  );
}
