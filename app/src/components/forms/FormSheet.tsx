import { useState } from 'react';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { Sheet, type SheetProps } from '../Sheet';
import { DiscardSheet } from './DiscardSheet';
import type { FormStatus } from './useSchemaForm';

interface Props extends Omit<SheetProps, 'footer' | 'dismissible'> {
  form: FormStatus;
  submitLabel: string;
  danger?: boolean;
  /** Set it if `onClose` unmounts the form. The sheet then asks before it discards edits. */
  discardsOnClose?: boolean;
}

/** A short form in a sheet. It stays open during a submit, so that a failure is shown. */
export function FormSheet({
  form,
  submitLabel,
  danger,
  discardsOnClose,
  onClose,
  children,
  ...sheet
}: Props) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (form.isSubmitting) return;
    if (discardsOnClose && form.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={requestClose}
      dismissible={!form.isDirty && !form.isSubmitting}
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
    >
      {children}
      <DiscardSheet
        open={isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
