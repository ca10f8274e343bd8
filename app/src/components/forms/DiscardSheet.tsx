import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { ConfirmSheet } from '../ConfirmSheet';

interface Props {
  open: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: Props) {
  const t = useText(formText);
  return (
    <ConfirmSheet
      {...props}
      title={t('leaveTitle')}
      message={t('leaveMessage')}
      confirmLabel={t('leave')}
      cancelLabel={t('stay')}
      danger
    />
  );
}
