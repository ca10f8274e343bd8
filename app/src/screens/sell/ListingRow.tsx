import { canRelist, type Item } from '@danchu/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ItemRow } from '../../components/items/ItemRow';
import { useItemStatus } from '../../components/items/useItemStatus';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { useGo } from '../../shell/go';
import { space } from '../../theme';

export function ListingRow({ item }: { item: Item }) {
  const go = useGo();
  return (
    <View style={styles.row}>
      <ItemRow
        listing={item}
        onPress={() => go.to('Item', { itemId: item.id })}
        trailing={<NextStep item={item} />}
      >
        <Standing item={item} />
      </ItemRow>
    </View>
  );
}

function Standing({ item }: { item: Item }) {
  const t = useText(listingText);
  const format = useFormat();
  const status = useItemStatus(item);
  const reason = item.hiddenFor.at(-1);

  if (reason) return <Tag label={t(`hidden.${reason}`)} />;
  if (status === 'reserved') return <Tag tone="amber" label={t('reserved')} />;
  if (status === 'opening' && item.opensAt)
    return <Tag label={t('opens', { time: format.dateTime(item.opensAt) })} />;
  return (
    <Text variant="caption" tone="muted">
      {format.timeAgo(item.listedAt, serverNow())}
      {item.likeCount > 0 && ` · ${t('likes', { count: item.likeCount })}`}
    </Text>
  );
}

function NextStep({ item }: { item: Item }) {
  const t = useText(listingText);
  const go = useGo();
  const { id: itemId, title, state, liveOrder } = item;

  if (canRelist(item)) {
    return (
      <Button
        label={t('listAgain')}
        variant="secondary"
        small
        onPress={() => go.to('Relist', { itemId })}
      />
    );
  }
  if (state === 'sold' && liveOrder) {
    return (
      <Button
        label={t('viewOrder')}
        variant="secondary"
        small
        onPress={() => go.to('Order', { orderId: liveOrder.id })}
      />
    );
  }
  return (
    <IconButton
      icon={Pencil}
      variant="outlined"
      label={t('editNamed', { title })}
      onPress={() => go.to('EditItem', { itemId })}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
