import type { ReactNode } from 'react';
import { useOnline } from '../../api';
import { commonText, useText } from '../../i18n';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { Screen } from '../Screen';
import { LeaveGuard } from './LeaveGuard';
import type { FormStatus } from './useSchemaForm';

interface Props {
  title: string;
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** `IconButton`s in the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A form that fills a screen, with its submit button in the footer. Back asks before discarding edits. */
export function FormScreen({ form, submitLabel, children, ...header }: Props) {
  const t = useText(commonText);
  const isOnline = useOnline();
  const footer = (
    <>
      <ErrorMessage error={form.error} />
      <Button
        label={submitLabel ?? t('save')}
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen {...header} width="form" footer={footer}>
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
}
