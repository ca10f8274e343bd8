import { useState } from 'react';
import { useLeaveGuard } from '../../shell/screenContext';
import { DiscardSheet } from './DiscardSheet';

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
