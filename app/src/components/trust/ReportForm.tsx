import { MAX_REPORT_LENGTH, REASONS_FOR, trustActions, type ReportSubject } from '@danchu/domain';
import { useWatch } from 'react-hook-form';
import { call } from '../../api';
import { useText } from '../../i18n';
import { reportReasonText, reportText } from '../../i18n/text/reports';
import { ChoiceField } from '../forms/ChoiceField';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import type { SheetProps } from '../Sheet';
import { showToast } from '../toast';

export interface ReportSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  subject: ReportSubject;
  subjectId: string;
}

export function ReportForm({ subject, subjectId, ...sheet }: ReportSheetProps) {
  const t = useText(reportText);
  const reasonName = useText(reportReasonText);
  const form = useSchemaForm({
    schema: trustActions.report.input,
    defaultValues: { subject, subjectId, note: '' },
    async onSubmit(typed) {
      await call('wardrobes', 'report', typed);
      sheet.onClose();
      showToast(t('sent'));
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet {...sheet} title={t(`report.${subject}`)} form={form} submitLabel={t('send')}>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('reason')}
        options={REASONS_FOR[subject]}
        labelOf={reasonName}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('note')}
        hint={t('confidential')}
        optional={reason !== 'other'}
        multiline
        countTo={MAX_REPORT_LENGTH}
      />
    </FormSheet>
  );
}
