import { useState } from 'react';
import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { useLeaveGuard } from '../../shell/screenContext';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before Back loses what was typed into a form. */
export function LeaveGuard({ form }: { form: { isDirty: boolean; isSubmitting: boolean } }) {
  const t = useText(formText);
  const [asked, setAsked] = useState<{ leave: () => void } | null>(null);
  useLeaveGuard(form.isDirty && !form.isSubmitting, (leave) => setAsked({ leave }));

  return (
    <ConfirmSheet
      open={asked !== null}
      title={t('leaveTitle')}
      message={t('leaveMessage')}
      confirmLabel={t('leave')}
      cancelLabel={t('stay')}
      danger
      onConfirm={() => asked?.leave()}
      onClose={() => setAsked(null)}
    />
  );
}
