import { coverKeyOf, type Order } from '@danchu/domain';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import { StyleSheet } from 'react-native';
import { usePages } from '../../../api';
import { unsentPrizes } from '../../../api/queries/admin';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Photo } from '../../../components/Photo';
import { Screen } from '../../../components/Screen';
import { useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminDrawText } from '../../../i18n/text/adminDraws';
import { useGo } from '../../../shell/go';
import { layout, radius } from '../../../theme';
import { useNickname } from '../useNickname';

export function PrizesScreen() {
  const t = useText(adminDrawText);
  const go = useGo();
  const seeDraws = {
    label: t('seeDraws'),
    variant: 'secondary',
    onPress: () => go.to('AdminDraws'),
  } as const;
  return (
    <Screen title={useText(adminText)('prizes')} width="form" scroll={false}>
      <PagedList
        pages={usePages(unsentPrizes, { live: true })}
        divided
        renderItem={(order) => <PrizeRow order={order} />}
        empty={
          <EmptyState
            icon={Package}
            title={t('noPrizes')}
            body={t('noPrizesBody')}
            action={seeDraws}
          />
        }
      />
    </Screen>
  );
}

function PrizeRow({ order }: { order: Order }) {
  const t = useText(adminDrawText);
  const go = useGo();
  const winner = useNickname(order.buyerId);
  return (
    <ListRow
      leading={
        <Photo
          mediaKey={coverKeyOf(order.listing)}
          fallbackIcon={Gift}
          ratio={layout.tileRatio}
          rounded={radius.chip}
          style={styles.photo}
        />
      }
      title={order.listing.title}
      caption={`${t(order.addressSnapshot ? 'readyToShip' : 'needsAddress')} · ${winner}`}
      onPress={() => go.to('Order', { orderId: order.id })}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 54 } });
