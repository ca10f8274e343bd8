import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { usePages, useRead } from '../../api';
import { ownListingCount, ownListings, type OwnRail } from '../../api/queries/listings';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useFormat, useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { ListingRow } from './ListingRow';

function useTab(sellerId: string, rail: OwnRail) {
  const t = useText(listingText);
  const format = useFormat();
  const count = useRead(ownListingCount(sellerId, rail)).data;
  return { value: rail, label: t(`tab.${rail}`), count: count && format.cappedCount(count) };
}

export function MyListingsScreen() {
  const t = useText(listingText);
  const go = useGo();
  const { user } = useMember();
  const [rail, setRail] = useState<OwnRail>('available');
  const tabs = [useTab(user.id, 'available'), useTab(user.id, 'sold'), useTab(user.id, 'hidden')];
  const listings = usePages(ownListings(user.id, rail), { live: true });
  const sell = { label: t('sellAnItem'), onPress: () => go.to('Sell') };

  return (
    <Screen
      title={t('myListings')}
      width="form"
      scroll={false}
      actions={<IconButton icon={Plus} {...sell} />}
    >
      <PagedList
        pages={listings}
        divided
        header={
          <>
            <SuspensionNotice />
            <SegmentedTabs tabs={tabs} value={rail} onChange={setRail} />
          </>
        }
        renderItem={(item) => <ListingRow item={item} />}
        empty={
          <EmptyState
            icon={Shirt}
            title={t(`empty.${rail}`)}
            body={t(`why.${rail}`)}
            action={rail === 'hidden' ? undefined : sell}
          />
        }
      />
    </Screen>
  );
}
