import { CARRIER_IDS, CARRIERS, orderActions, type CarrierId, type Parcel } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { call, useOnline } from '../../api';
import { useLocale, useText } from '../../i18n';
import { trackingText } from '../../i18n/text/tracking';
import { space } from '../../theme';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { useFieldDraft } from '../forms/useFieldDraft';
import { useSchemaForm } from '../forms/useSchemaForm';

interface Props {
  /** Orders that travel in one box share its number. */
  orderIds: string[];
  purpose?: 'ship' | 'correct' | 'shipReturn';
  initialCarrier?: CarrierId | null;
  autoFocus?: boolean;
  onShipped?: (parcel: Parcel) => void;
}

export function TrackingForm({
  orderIds,
  purpose = 'ship',
  initialCarrier,
  autoFocus,
  onShipped,
}: Props) {
  const t = useText(trackingText);
  const locale = useLocale();
  const online = useOnline();
  const form = useSchemaForm({
    schema: orderActions.ship.input,
    defaultValues: { orderId: orderIds[0], carrier: initialCarrier ?? undefined, trackingNo: '' },
    async onSubmit(_typed, { carrier, trackingNo }) {
      const action = purpose === 'shipReturn' ? 'shipReturn' : 'ship';
      for (const orderId of orderIds)
        await call('orders', action, { orderId, carrier, trackingNo });
      onShipped?.({ carrier, trackingNo });
    },
  });
  useFieldDraft(form, 'trackingNo', `${purpose}:${orderIds[0]}`);

  return (
    <View style={styles.form}>
      <SelectField
        control={form.control}
        name="carrier"
        label={t('carrier')}
        options={CARRIER_IDS}
        labelOf={(id) => CARRIERS[id].name[locale]}
      />
      <TextField
        control={form.control}
        name="trackingNo"
        label={t('trackingNo')}
        inputMode="numeric"
        mono
        autoFocus={autoFocus}
        onSubmitEditing={form.submit}
      />
      <ErrorMessage error={form.error} />
      <Button
        label={t(purpose)}
        busy={form.isSubmitting}
        disabled={!online}
        onPress={form.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg } });
