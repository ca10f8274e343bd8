import type { FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { Sheet, type SheetProps } from '../Sheet';
import type { SchemaForm } from './useSchemaForm';

interface Props extends Omit<SheetProps, 'footer' | 'dismissible'> {
  form: Pick<SchemaForm<FieldValues>, 'submit' | 'isSubmitting' | 'isDirty' | 'error'>;
  submitLabel: string;
  danger?: boolean;
}

/** A short form in a sheet. The form lives with the caller, so closing the sheet keeps what was typed. */
export function FormSheet({ form, submitLabel, danger, ...sheet }: Props) {
  return (
    <Sheet
      {...sheet}
      dismissible={!form.isDirty}
      footer={
        <>
          <ErrorMessage error={form.error} />
          <Button
            label={submitLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
