import { groupIntoParcels, MAX_QUERY_LIMIT, type Parcel, type ParcelToSend } from '@danchu/domain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useMemo, useRef, useState } from 'react';
import { usePages } from '../../api';
import { ordersToShip } from '../../api/queries/studio';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import type { ListHandle } from '../../components/RecycledList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { ExportButton } from './ExportButton';
import { ParcelInHand } from './ParcelInHand';
import { QueuedParcel } from './QueuedParcel';

/** One parcel is in hand, with its form. Once it is shipped, the next takes its place. */
export function ParcelsScreen() {
  const t = useText(studioText);
  const { user } = useMember();
  // A page holds a full market, so that a buyer's pieces are all there when their box is packed.
  const orders = usePages(ordersToShip(user.id, MAX_QUERY_LIMIT), { live: true });
  const parcels = useMemo(() => groupIntoParcels(orders.data ?? []), [orders.data]);
  const [chosenId, setChosenId] = useState<string>();
  const [lastSent, setLastSent] = useState<Parcel>();
  const list = useRef<ListHandle<ParcelToSend>>(null);

  const inHand = parcels.find(({ id }) => id === chosenId) ?? parcels[0];
  const queue = parcels.filter((parcel) => parcel !== inHand);
  const pickUp = ({ id }: ParcelToSend) => {
    setChosenId(id);
    list.current?.scrollToOffset({ offset: 0 });
  };

  return (
    <Screen title={t('parcels')} width="form" scroll={false} actions={inHand && <ExportButton />}>
      <PagedList
        ref={list}
        divided
        pages={orders.status === 'ready' ? { ...orders, data: queue } : orders}
        renderItem={(parcel) => <QueuedParcel parcel={parcel} onPress={() => pickUp(parcel)} />}
        header={
          inHand && (
            <>
              <ParcelInHand parcel={inHand} lastSent={lastSent} onShipped={setLastSent} />
              {queue.length > 0 && <Section title={t('upNext', { count: queue.length })} />}
            </>
          )
        }
        empty={inHand ? null : <AllSent />}
      />
    </Screen>
  );
}

function AllSent() {
  const t = useText(studioText);
  const go = useGo();
  return (
    <EmptyState
      icon={PackageCheck}
      title={t('nothingToShip')}
      body={t('nothingToShipBody')}
      action={{
        label: t('backToStudio'),
        variant: 'secondary',
        onPress: () => go.backTo('Studio'),
      }}
    />
  );
}
