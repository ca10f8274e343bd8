import { dayOf, HOLIDAY_WARNING_DAYS, holidaysOf, HOUR, isRunningOut } from '@danchu/domain';
import { useNow, useRead } from '../../../api';
import { holidayCalendar } from '../../../api/queries/admin';
import { StatusMessage } from '../../../components/StatusMessage';
import { useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { useGo } from '../../../shell/go';

export function HolidayWarning() {
  const t = useText(adminText);
  const go = useGo();
  const calendar = useRead(holidayCalendar, { live: true });
  const today = dayOf(useNow(HOUR));
  if (calendar.status !== 'ready' || !isRunningOut(holidaysOf(calendar.data), today)) return null;

  return (
    <StatusMessage
      tone="warning"
      title={t('holidaysEnd', { days: HOLIDAY_WARNING_DAYS })}
      message={t('holidaysEndBody')}
      action={{ label: t('addHolidays'), onPress: () => go.to('AdminHolidayImport') }}
    />
  );
}
