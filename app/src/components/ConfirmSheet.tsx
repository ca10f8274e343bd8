import type { ReactNode } from 'react';
import { useAction } from '../api';
import { commonText, useText } from '../i18n';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  /** What will happen. */
  message?: string;
  /** Names the outcome, as in "Refund buyer ₩83,000". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet waits for it, then closes, or stays and words what it threw. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

/** Asks once before anything that moves money or cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  disabled,
  onConfirm,
  onClose,
  children,
  ...sheet
}: Props) {
  const t = useText(commonText);
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });

  function cancel() {
    if (confirm.isPending) return;
    confirm.reset();
    onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={cancel}
      dismissible={!confirm.isPending}
      footer={
        <>
          <ErrorMessage error={confirm.error} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={confirm.isPending}
            disabled={disabled}
            onPress={confirm.run}
          />
          <Button
            label={cancelLabel ?? t('notNow')}
            variant="quiet"
            disabled={confirm.isPending}
            onPress={cancel}
          />
        </>
      }
    >
      {message ? <Text tone="soft">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
