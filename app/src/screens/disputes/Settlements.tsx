import { allowsReturn, type Address, type DisputeReason } from '@danchu/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { call, useOnline } from '../../api';
import { AddressPicker } from '../../components/addresses/AddressPicker';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { OrderProps } from '../../components/orders/progress';
import { StepButton } from '../../components/orders/StepButton';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { useText } from '../../i18n';
import { disputeText } from '../../i18n/text/disputes';
import { space } from '../../theme';

/** The ways in which either side can end the dispute without the operator. */
export function Settlements({ reason, ...props }: OrderProps & { reason: DisputeReason }) {
  const t = useText(disputeText);
  const online = useOnline();
  const { order, side } = props;
  const canAskBack = useAllowedEvents(order, side).includes('ask_return') && allowsReturn(reason);
  const [asking, setAsking] = useState(false);
  const [returnAddress, setReturnAddress] = useState<Address | null>(null);

  return (
    <View style={styles.ways}>
      {canAskBack && (
        <Button
          label={t('askBack')}
          variant="secondary"
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      <StepButton {...props} event="refund" />
      <StepButton {...props} event="release" />
      <StepButton {...props} event="resume" />
      <ConfirmSheet
        open={asking && canAskBack}
        title={t('askBackTitle')}
        message={t('askBackResult', { totalWon: order.total })}
        confirmLabel={t('askBackNow')}
        disabled={!returnAddress}
        onConfirm={() => call('orders', 'acceptRefund', { orderId: order.id, returnAddress })}
        onClose={() => setAsking(false)}
      >
        <AddressPicker value={returnAddress} onChange={setReturnAddress} />
      </ConfirmSheet>
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm } });
