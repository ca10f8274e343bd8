import type { Parcel, ParcelToSend } from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import { AddressLines } from '../../components/addresses/AddressLines';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ItemRow } from '../../components/items/ItemRow';
import { TrackingForm } from '../../components/orders/TrackingForm';
import { Tag } from '../../components/Tag';
import { TimeLeft } from '../../components/TimeLeft';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { useGo } from '../../shell/go';

interface Props {
  parcel: ParcelToSend;
  /** The parcel before: its carrier stays chosen, and the number's field takes the focus. */
  lastSent: Parcel | undefined;
  onShipped: (sent: Parcel) => void;
}

export function ParcelInHand({
  parcel: { id, address, shipByAt, orders },
  lastSent,
  onShipped,
}: Props) {
  const t = useText(studioText);
  const go = useGo();
  return (
    <Card role="group" aria-label={t('currentParcel')}>
      <View style={styles.head}>
        <TimeLeft
          until={shipByAt}
          label={(left) => t('shipWithin', { left })}
          passedLabel={t('overdue')}
        />
        {orders.length > 1 && <Tag tone="amber" label={t('oneBox', { count: orders.length })} />}
      </View>
      <AddressLines address={address} />
      {orders.map((order) => (
        <ItemRow
          key={order.id}
          listing={order.listing}
          onPress={() => go.to('Order', { orderId: order.id })}
        >
          {order.cancelAskedAt && <Tag tone="danger" label={t('cancelAsked')} />}
        </ItemRow>
      ))}
      <Divider />
      <TrackingForm
        key={id + lastSent?.trackingNo}
        orderIds={orders.map((order) => order.id)}
        initialCarrier={lastSent?.carrier}
        autoFocus={lastSent !== undefined}
        onShipped={(sent) => {
          showToast(t('shipped', { name: address.recipient }));
          onShipped(sent);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
