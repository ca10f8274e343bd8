import { hasHappened } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { OrderProps } from '../../components/orders/progress';
import { StepButton } from '../../components/orders/StepButton';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';
import { space } from '../../theme';

/** What few people need, at the foot of the order. */
export function WaysOut(props: OrderProps) {
  const t = useText(orderText);
  const go = useGo();
  const { order, side } = props;
  const canReport = useAllowedEvents(order, side).includes('dispute');
  const link = { orderId: order.id };

  return (
    <View style={styles.ways}>
      <StepButton {...props} event="let_go" />
      <StepButton {...props} event="ask_to_cancel" />
      {/* After a cancellation request, NextSteps shows this button under the request. */}
      {!order.cancelAskedAt && <StepButton {...props} event="seller_cancel" />}
      {canReport && order.state === 'paid' && (
        <Button
          label={t('reportProblem')}
          variant="secondary"
          onPress={() => go.to('ReportProblem', link)}
        />
      )}
      {order.state !== 'disputed' && hasHappened(order, 'dispute') && (
        <Button
          label={t('openDispute')}
          variant="secondary"
          onPress={() => go.to('Dispute', link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm } });
