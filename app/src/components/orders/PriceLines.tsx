import type { Order } from '@danchu/domain';
import { useFormat, useText } from '../../i18n';
import { orderText } from '../../i18n/text/orders';
import { Divider } from '../Divider';
import { FactRow } from '../FactRow';

export function PriceLines({
  itemPrice,
  shippingFee,
  discount,
  total,
}: Pick<Order, 'itemPrice' | 'shippingFee' | 'discount' | 'total'>) {
  const t = useText(orderText);
  const { won } = useFormat();
  return (
    <>
      <FactRow label={t('itemPrice')} value={won(itemPrice)} />
      <FactRow
        label={t('shippingFee')}
        value={shippingFee > 0 ? won(shippingFee) : t('freeShipping')}
      />
      {discount > 0 && <FactRow label={t('discount')} value={won(-discount)} tone="success" />}
      <Divider />
      <FactRow label={t('total')} value={won(total)} strong />
    </>
  );
}
