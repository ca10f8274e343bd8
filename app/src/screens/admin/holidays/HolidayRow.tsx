import type { Holiday } from '@danchu/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useFormat, useText } from '../../../i18n';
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
      title={name || t('unnamed')}
      caption={`${format.date(day)} (${format.weekday(day)})`}
    />
  );
}
