import { StyleSheet, View } from 'react-native';
import { useHasPassed } from '../../api';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemRow } from '../../components/items/ItemRow';
import { OrderDeadline } from '../../components/orders/OrderDeadline';
import { OrderTag } from '../../components/orders/OrderTag';
import { situationOf, type OrderProps } from '../../components/orders/progress';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';
import { colors, space } from '../../theme';

function nextMove({ order, side }: OrderProps) {
  if (order.waitsOn !== order[`${side}Id`]) return null;
  switch (situationOf(order)) {
    case 'pending_payment':
      return { label: 'next.pay', screen: 'Checkout' } as const;
    case 'won':
      return { label: 'next.give_address', screen: 'Order' } as const;
    case 'paid':
      return { label: 'next.ship', screen: 'Order' } as const;
    case 'delivered':
      return { label: 'next.confirm', screen: 'Order' } as const;
    default:
      return { label: 'next.return', screen: 'Dispute' } as const;
  }
}

export function OrderRow({ order, side }: OrderProps) {
  const t = useText(orderText);
  const format = useFormat();
  const go = useGo();
  const move = nextMove({ order, side });
  const isShippingOverdue = useHasPassed(order.state === 'paid' ? order.shipByAt : null);
  const link = { orderId: order.id };

  return (
    <Card style={move && styles.waiting}>
      <ItemRow listing={order.listing} onPress={() => go.to('Order', link)}>
        <View style={styles.status}>
          <OrderTag order={order} />
          <Text variant="caption" tone="muted">
            {format.date(order.createdAt)}
          </Text>
        </View>
      </ItemRow>
      {(move || isShippingOverdue) && <OrderDeadline order={order} side={side} />}
      {move && (
        <Button
          label={t(move.label)}
          variant="dark"
          small
          onPress={() => go.to(move.screen, link)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  waiting: { borderLeftWidth: 3, borderLeftColor: colors.amber },
});
