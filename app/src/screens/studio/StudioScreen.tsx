import type { Item, Market } from '@danchu/domain';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { usePages } from '../../api';
import { marketsOf } from '../../api/queries/markets';
import { mostLikedOf } from '../../api/queries/studio';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { SuspensionNotice } from '../../components/trust/SuspensionNotice';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';
import { Followers } from './Followers';
import { LikedPiece, NoLikes } from './LikedPiece';
import { MarketResult } from './MarketResult';
import { ParcelsDue } from './ParcelsDue';

const TABS = ['markets', 'mostLiked'] as const;

const renderRow = (row: Market | Item) =>
  'itemIds' in row ? <MarketResult market={row} /> : <LikedPiece item={row} />;

export function StudioScreen() {
  const t = useText(studioText);
  const go = useGo();
  const { user } = useMember();
  const [tab, setTab] = useState<(typeof TABS)[number]>('markets');
  const onMarkets = tab === 'markets';
  const rows = usePages<Market | Item>(
    onMarkets ? marketsOf(user.id, { asOwner: true }) : mostLikedOf(user.id),
    { live: true },
  );

  return (
    <Screen
      title={t('studio')}
      width="form"
      scroll={false}
      footer={<Button icon={Plus} label={t('newMarket')} onPress={() => go.to('MarketForm')} />}
    >
      <PagedList
        pages={rows}
        renderItem={renderRow}
        header={
          <>
            <SuspensionNotice />
            <ParcelsDue sellerId={user.id} />
            <Followers influencer={user} />
            <SegmentedTabs
              tabs={TABS.map((value) => ({ value, label: t(value) }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        empty={
          onMarkets ? (
            <EmptyState icon={Store} title={t('noMarkets')} body={t('noMarketsBody')} />
          ) : (
            <NoLikes sellerId={user.id} />
          )
        }
      />
    </Screen>
  );
}
