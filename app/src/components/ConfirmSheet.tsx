import { useState, type ReactNode } from 'react';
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
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});

  const close = () => {
    setAttempt({});
    onClose();
  };
  const confirm = async () => {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      close();
    } catch (thrown) {
      setAttempt({ error: thrown });
    }
  };

  return (
    <Sheet
      {...sheet}
      onClose={() => busy || close()}
      dismissible={!busy}
      footer={
        <>
          <ErrorMessage error={error} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            disabled={disabled}
            onPress={confirm}
          />
          <Button
            label={cancelLabel ?? t('notNow')}
            variant="quiet"
            disabled={busy}
            onPress={close}
          />
        </>
      }
    >
      {message ? <Text tone="soft">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
