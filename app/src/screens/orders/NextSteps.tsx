import { canRelist } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../api';
import { itemById } from '../../api/queries/items';
import { Button } from '../../components/Button';
import type { OrderProps } from '../../components/orders/progress';
import { StepButton } from '../../components/orders/StepButton';
import { useAllowedEvents } from '../../components/orders/useOrderTime';
import { StatusMessage } from '../../components/StatusMessage';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { NotArrived } from './NotArrived';

function RelistButton({ itemId }: { itemId: string }) {
  const t = useText(orderText);
  const go = useGo();
  const item = useRead(itemById(itemId)).data;
  if (!item || !canRelist(item)) return null;
  return <Button label={t('relist')} onPress={() => go.to('Relist', { itemId })} />;
}

/** What moves the order on. */
export function NextSteps(props: OrderProps) {
  const t = useText(orderText);
  const go = useGo();
  const { order, side } = props;
  const allowed = useAllowedEvents(order, side);
  const link = { orderId: order.id };

  if (allowed.includes('let_go'))
    return <Button label={t('next.pay')} onPress={() => go.replace('Checkout', link)} />;
  if (order.state === 'disputed')
    return <Button label={t('openDispute')} onPress={() => go.to('Dispute', link)} />;
  if (order.state === 'refunded' && side === 'seller' && order.kind === 'purchase') {
    return <RelistButton itemId={order.itemId} />;
  }
  if (allowed.includes('buyer_cancel'))
    return <StepButton {...props} event="buyer_cancel" variant="primary" />;
  if (order.state === 'paid' && order.cancelAskedAt) {
    return (
      <View style={styles.steps}>
        <StatusMessage tone="warning" message={t(`cancelAsked.${side}`)} />
        <StepButton {...props} event="seller_cancel" />
      </View>
    );
  }
  if (!allowed.includes('confirm')) return null;

  return (
    <View style={styles.steps}>
      <NotArrived order={order} />
      <StepButton {...props} event="confirm" variant="primary" />
      {allowed.includes('dispute') && (
        <Button
          label={t('reportProblem')}
          variant="secondary"
          onPress={() => go.to('ReportProblem', link)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ steps: { gap: space.sm } });
