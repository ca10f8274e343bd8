import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet, View } from 'react-native';
import type { Pages, Row } from '../../api';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SellerName } from '../../components/sellers/SellerName';
import { useSeller } from '../../components/sellers/useSeller';
import { useUnblock } from '../../components/trust/useUnblock';
import { useText } from '../../i18n';
import { reportText } from '../../i18n/text/reports';
import { useMember } from '../../session';
import { space } from '../../theme';

function BlockedSeller({ sellerId }: { sellerId: string }) {
  const t = useText(reportText);
  const seller = useSeller(sellerId);
  const unblock = useUnblock(sellerId);
  return (
    <View role="group" aria-label={seller?.nickname} style={styles.row}>
      <Avatar user={seller} />
      <View style={styles.name}>
        <SellerName sellerId={sellerId} />
      </View>
      <Button
        label={t('unblock')}
        variant="secondary"
        small
        busy={unblock.isPending}
        onPress={unblock.run}
      />
    </View>
  );
}

/** The account holds the whole list, so it is one page that never loads. */
const newestFirst = (ids: string[]): Pages<Row> => ({
  status: 'ready',
  data: ids.map((id) => ({ id })).reverse(),
  hasMore: false,
  isLoadingMore: false,
  moreError: null,
  loadMore() {},
  retry() {},
});

export function BlockedScreen() {
  const t = useText(reportText);
  const { blockedIds } = useMember().account;
  return (
    <Screen title={t('blockedList')} width="form" scroll={false}>
      <PagedList
        pages={newestFirst(blockedIds)}
        divided
        renderItem={({ id }) => <BlockedSeller key={id} sellerId={id} />}
        empty={<EmptyState icon={Ban} title={t('noneBlocked')} body={t('noneBlockedBody')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  name: { flex: 1 },
});
