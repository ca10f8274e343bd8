import PackageOpen from 'lucide-react-native/icons/package-open';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePages, useRead } from '../../api';
import { ordersWaitingOn } from '../../api/queries/accounts';
import { purchasesOf, salesOf } from '../../api/queries/orders';
import { EmptyState } from '../../components/EmptyState';
import type { Side } from '../../components/orders/progress';
import { PagedList } from '../../components/PagedList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useText } from '../../i18n';
import { myText } from '../../i18n/text/my';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { OrderRow } from './OrderRow';

export function MyOrders({ userId, header }: { userId: string; header: ReactNode }) {
  const t = useText(myText);
  const go = useGo();
  const { data: waiting = [] } = useRead(ordersWaitingOn(userId), { live: true });
  const waitingAs = (role: Side) => waiting.filter((order) => order[`${role}Id`] === userId);
  const [selectedSide, setSelectedSide] = useState<Side | null>(null);
  // The tab stays mounted, so a sale can arrive after the first render.
  if (selectedSide === null && waitingAs('seller').length > 0) setSelectedSide('seller');
  const side = selectedSide ?? 'buyer';
  const pages = usePages(side === 'buyer' ? purchasesOf(userId) : salesOf(userId), {
    live: true,
    keep: true,
  });

  // What waits on the member comes first, however old it is.
  const first = waitingAs(side).sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
  const isFirst = new Set(first.map(({ id }) => id));
  const ordered =
    pages.status === 'ready'
      ? { ...pages, data: [...first, ...pages.data.filter(({ id }) => !isFirst.has(id))] }
      : pages;

  const tabs = [
    { value: 'buyer', label: t('buying'), count: waitingAs('buyer').length || undefined },
    { value: 'seller', label: t('selling'), count: waitingAs('seller').length || undefined },
  ] as const;

  const empty =
    side === 'buyer' ? (
      <EmptyState
        icon={ShoppingBag}
        title={t('noPurchases')}
        body={t('noPurchasesBody')}
        action={{ label: t('browse'), onPress: () => go.to('Home') }}
      />
    ) : (
      <EmptyState
        icon={PackageOpen}
        title={t('noSales')}
        body={t('noSalesBody')}
        action={{ label: t('sell'), onPress: () => go.to('Sell') }}
      />
    );

  return (
    <PagedList
      pages={ordered}
      gap={space.md}
      header={
        <View style={styles.header}>
          {header}
          <SegmentedTabs tabs={tabs} value={side} onChange={setSelectedSide} />
        </View>
      }
      empty={empty}
      renderItem={(order) => <OrderRow order={order} side={side} />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg } });
