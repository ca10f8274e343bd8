import type { ReactNode } from 'react';
import { useOnline, type Read } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import type { SchemaForm } from '../../components/forms/useSchemaForm';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { commonText, useText } from '../../i18n';

interface Props {
  title: string;
  form: Pick<SchemaForm<object>, 'submit' | 'isSubmitting' | 'isDirty' | 'error'>;
  children: ReactNode;
}

export function FormScreen({ title, form, children }: Props) {
  const t = useText(commonText);
  const isOnline = useOnline();
  const footer = (
    <>
      <ErrorMessage error={form.error} />
      <Button
        label={t('save')}
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} width="form" footer={footer}>
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
}

/** Stands in a form's place while what it edits is loading, failed or missing. */
export function UnreadForm({ title, read }: { title: string; read: Read<unknown> }) {
  return (
    <Screen title={title} width="form">
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}
