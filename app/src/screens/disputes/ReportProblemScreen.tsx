import { DISPUTE_REASONS, orderActions, type Order } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { call, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderView } from '../../components/orders/OrderView';
import { PhotosField } from '../../components/photos/PhotosField';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { useGo } from '../../shell/go';

export function ReportProblemScreen({ orderId }: { orderId: string }) {
  const t = useText(disputeText);
  return (
    <OrderView orderId={orderId} title={t('reportTitle')}>
      {({ order }) => <ProblemForm order={order} />}
    </OrderView>
  );
}

function ProblemForm({ order }: { order: Order }) {
  const t = useText(disputeText);
  const go = useGo();
  const online = useOnline();
  const form = useSchemaForm({
    schema: orderActions.dispute.input,
    defaultValues: { orderId: order.id, note: '', photoKeys: [] },
    async onSubmit(typed) {
      await call('orders', 'dispute', typed);
      go.replace('Dispute', { orderId: order.id });
    },
  });

  const footer = (
    <>
      <ErrorMessage error={form.error} />
      <Button label={t('send')} busy={form.isSubmitting} disabled={!online} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('reportTitle')} width="form" footer={footer}>
      <ItemRow listing={order.listing} />
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('whatHappened')}
        options={DISPUTE_REASONS}
        labelOf={t}
        captionOf={(reason) => t(`${reason}.hint`)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('details')}
        hint={t('privacy')}
        multiline
        optional
      />
      <PhotosField control={form.control} name="photoKeys" label={t('photos')} optional />
      <StatusMessage tone="success" icon={ShieldCheck} message={t('reportResult')} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
