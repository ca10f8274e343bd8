import { orderActions } from '@danchu/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { call, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { PhotosField } from '../../components/photos/PhotosField';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';

export function AddStatement({ orderId }: { orderId: string }) {
  const t = useText(disputeText);
  const [draftId, setDraftId] = useState<string | null>(null);
  return draftId ? (
    <StatementForm orderId={orderId} id={draftId} onSent={() => setDraftId(null)} />
  ) : (
    <Button
      label={t('addStatement')}
      icon={Plus}
      variant="dark"
      onPress={() => setDraftId(uuid.v4())}
    />
  );
}

function StatementForm({
  orderId,
  id,
  onSent,
}: {
  orderId: string;
  id: string;
  onSent: () => void;
}) {
  const t = useText(disputeText);
  const online = useOnline();
  const form = useSchemaForm({
    schema: orderActions.addStatement.input,
    defaultValues: { orderId, id, note: '', photoKeys: [] },
    onSubmit: (typed) => call('orders', 'addStatement', typed).then(onSent),
  });

  return (
    <Card>
      <TextField control={form.control} name="note" label={t('details')} multiline autoFocus />
      <PhotosField control={form.control} name="photoKeys" label={t('photos')} optional />
      <ErrorMessage error={form.error} />
      <Button
        label={t('sendStatement')}
        variant="dark"
        busy={form.isSubmitting}
        disabled={!online}
        onPress={form.submit}
      />
      <LeaveGuard form={form} />
    </Card>
  );
}
