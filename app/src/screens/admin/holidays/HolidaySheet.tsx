import { holidayAdminActions, type Holiday } from '@danchu/domain';
import { call } from '../../../api';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { showToast } from '../../../components/toast';
import { commonText, useText } from '../../../i18n';
import { adminHolidayText } from '../../../i18n/text/adminHolidays';

/** Renames a holiday, or adds one if it has no day yet. */
export function HolidaySheet({ holiday, onClose }: { holiday: Holiday; onClose: () => void }) {
  const t = useText(adminHolidayText);
  const common = useText(commonText);
  const isNew = holiday.day === '';
  const form = useSchemaForm({
    schema: holidayAdminActions.saveHoliday.input,
    defaultValues: holiday,
    async onSubmit(typed) {
      await call('admin', 'saveHoliday', typed);
      onClose();
      showToast(common('saved'));
    },
  });

  return (
    <FormSheet
      open
      title={t(isNew ? 'add' : 'edit')}
      form={form}
      submitLabel={common('save')}
      discardsOnClose
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="day"
        label={t('day')}
        placeholder="2028-05-03"
        keyboardType="numbers-and-punctuation"
        readOnly={!isNew}
        mono
      />
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
