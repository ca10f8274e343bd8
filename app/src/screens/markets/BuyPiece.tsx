import type { Item } from '@danchu/domain';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../api';
import { Button } from '../../components/Button';
import { useItemStatus } from '../../components/items/useItemStatus';
import { useText } from '../../i18n';
import { marketText } from '../../i18n/text/markets';
import { space } from '../../theme';

interface Props {
  item: Item;
  busy: boolean;
  onBuy: (item: Item) => unknown;
}

/** It is there before the opening too, so that no tile moves under a waiting thumb. */
export function BuyPiece({ item, busy, onBuy }: Props) {
  const t = useText(marketText);
  const isOnline = useOnline();
  const status = useItemStatus(item);
  return (
    <Button
      small
      variant="dark"
      icon={status === 'opening' ? Lock : undefined}
      label={t('buy')}
      aria-label={t('buyNamed', { title: item.title })}
      busy={busy}
      disabled={!busy && (!isOnline || status !== 'active')}
      onPress={() => onBuy(item)}
      style={styles.buy}
    />
  );
}

const styles = StyleSheet.create({ buy: { marginTop: space.sm } });
