import { ItemRow } from '../../components/items/ItemRow';
import { AddressStep } from '../../components/orders/AddressStep';
import { OrderView } from '../../components/orders/OrderView';
import { situationOf, type OrderProps } from '../../components/orders/progress';
import { Situation } from '../../components/orders/Situation';
import { Timeline } from '../../components/orders/Timeline';
import { Screen } from '../../components/Screen';
import { SellerCard } from '../../components/sellers/SellerCard';
import { AfterPurchase } from '../../components/trust/AfterPurchase';
import { useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { useGo } from '../../shell/go';
import { BuyerMoney } from './BuyerMoney';
import { Delivery } from './Delivery';
import { NextSteps } from './NextSteps';
import { OperatorOrderPage } from './OperatorOrderPage';
import { SellerMoney } from './SellerMoney';
import { WaysOut } from './WaysOut';

export function OrderScreen({ orderId }: { orderId: string }) {
  const t = useText(orderText);
  return (
    <OrderView
      orderId={orderId}
      title={t('title')}
      renderForOperator={(order) => <OperatorOrderPage order={order} />}
    >
      {(props) => <OrderPage {...props} />}
    </OrderView>
  );
}

function OrderPage(props: OrderProps) {
  const t = useText(orderText);
  const go = useGo();
  const { order, side } = props;
  const purchase = order.kind === 'purchase' ? order : undefined;
  const bought = side === 'buyer' ? purchase : undefined;

  return (
    <Screen title={t('title')} width="form">
      <Situation {...props} />
      <ItemRow
        listing={order.listing}
        onPress={purchase && (() => go.to('Item', { itemId: purchase.itemId }))}
      />
      <NextSteps {...props} />
      <AfterPurchase order={order} />
      {situationOf(order) === 'won' && side === 'buyer' && (
        <AddressStep
          orderId={order.id}
          action="givePrizeAddress"
          title={t('delivery')}
          label={t('next.give_address')}
        />
      )}
      <Delivery {...props} />
      {purchase && (bought ? <BuyerMoney order={purchase} /> : <SellerMoney order={purchase} />)}
      <Timeline entries={order.timeline} />
      {bought && <SellerCard sellerId={order.sellerId} live />}
      <WaysOut {...props} />
    </Screen>
  );
}
