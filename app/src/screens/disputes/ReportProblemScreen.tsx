import { DISPUTE_REASONS, orderActions, type Order } from '@danchu/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { call } from '../../api';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderView } from '../../components/orders/OrderView';
import { PhotosField } from '../../components/photos/PhotosField';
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
  const form = useSchemaForm({
    schema: orderActions.dispute.input,
    defaultValues: { orderId: order.id, note: '', photoKeys: [] },
    async onSubmit(typed) {
      await call('orders', 'dispute', typed);
      go.replace('Dispute', { orderId: order.id });
    },
  });

  return (
    <FormScreen title={t('reportTitle')} form={form} submitLabel={t('send')}>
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
    </FormScreen>
  );
}
