import type { Item } from '@danchu/domain';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { call } from '../../api';
import { IconButton } from '../../components/IconButton';
import { useSeller } from '../../components/sellers/useSeller';
import { showError, showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { useMyId } from '../../session';
import { colors, radius, space } from '../../theme';

/** A button for the piece's owner, and for everyone else a mark. */
export function PinCorner({ item }: { item: Item }) {
  const t = useText(wardrobeText);
  const isMine = useMyId() === item.sellerId;
  const isPinned = useSeller(item.sellerId)?.wardrobe.pinnedItemIds.includes(item.id) ?? false;
  const toggle = () =>
    call('wardrobes', 'pin', { itemId: item.id, pinned: !isPinned }).then(
      () => showToast(t(isPinned ? 'didUnpin' : 'didPin')),
      showError,
    );

  if (isMine)
    return (
      <IconButton
        icon={Pin}
        variant="onTile"
        filled={isPinned}
        label={t(isPinned ? 'unpin' : 'pin')}
        onPress={toggle}
      />
    );
  if (!isPinned) return null;
  return (
    <View accessible role="img" aria-label={t('pinned')} style={styles.mark}>
      <Pin size={13} color={colors.textInverse} fill={colors.textInverse} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { margin: space.sm, padding: 6, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
