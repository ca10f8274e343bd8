import Package from 'lucide-react-native/icons/package';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api';
import { countToShip, ordersToShip } from '../../api/queries/studio';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TimeLeft } from '../../components/TimeLeft';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { useGo } from '../../shell/go';
import { colors, space } from '../../theme';

export function ParcelsDue({ sellerId }: { sellerId: string }) {
  const t = useText(studioText);
  const go = useGo();
  const count = useRead(countToShip(sellerId)).data;
  const mostUrgent = useRead(ordersToShip(sellerId, 1)).data?.[0];
  const openParcels = () => go.to('Parcels');

  if (!count || !mostUrgent?.shipByAt) {
    return (
      <Card rows>
        <ListRow
          icon={Package}
          title={t(count === 0 ? 'nothingToShip' : 'parcels')}
          onPress={openParcels}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.waiting}>
      <TimeLeft
        until={mostUrgent.shipByAt}
        from={mostUrgent.paidAt}
        label={(left) => t('shipWithin', { left })}
        passedLabel={t('overdue')}
      />
      <Button
        small
        variant="dark"
        icon={Package}
        label={t('toShip', { count })}
        onPress={openParcels}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { borderLeftWidth: space.xs, borderLeftColor: colors.amber },
});
