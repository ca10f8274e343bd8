import { useState } from 'react';
import { useText } from '../../i18n';
import { formText } from '../../i18n/text/forms';
import { useLeaveGuard } from '../../shell/screenContext';
import { ConfirmSheet } from '../ConfirmSheet';
import { useAndroidBack } from '../useAndroidBack';

function DiscardSheet(props: { open: boolean; onConfirm: () => void; onClose: () => void }) {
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

/** Asks before Back loses what was typed into a form. */
export function LeaveGuard({ form }: { form: { isDirty: boolean; isSubmitting: boolean } }) {
  const [asked, setAsked] = useState<{ leave: () => void } | null>(null);
  useLeaveGuard(form.isDirty && !form.isSubmitting, (leave) => setAsked({ leave }));
  return (
    <DiscardSheet
      open={asked !== null}
      onConfirm={() => asked?.leave()}
      onClose={() => setAsked(null)}
    />
  );
}

/** The same inside a sheet. Android's Back also hides the keyboard, so it is often pressed twice. */
export function SheetBackGuard({ isDirty, onLeave }: { isDirty: boolean; onLeave: () => void }) {
  const [isAsking, setIsAsking] = useState(false);
  useAndroidBack(isDirty ? () => setIsAsking(true) : undefined);
  return <DiscardSheet open={isAsking} onConfirm={onLeave} onClose={() => setIsAsking(false)} />;
}
