import { commonText, useErrorText, useText } from '../i18n';
import { StatusMessage } from './StatusMessage';

/** Words a failed action where it happened. It draws nothing without an error. */
export function ErrorMessage({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const t = useText(commonText);
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <StatusMessage
      tone="danger"
      message={errorText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
