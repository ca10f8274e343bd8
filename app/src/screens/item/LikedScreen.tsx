import Heart from 'lucide-react-native/icons/heart';
import { EmptyState } from '../../components/EmptyState';
import { ItemGrid } from '../../components/items/ItemGrid';
import { Screen } from '../../components/Screen';
import { useText } from '../../i18n';
import { itemText } from '../../i18n/text/item';
import { useGo } from '../../shell/go';
import { useLikedItems } from './useLikedItems';

export function LikedScreen() {
  const t = useText(itemText);
  const go = useGo();
  const browse = { label: t('browse'), onPress: () => go.to('Search', {}) };
  return (
    <Screen title={t('likedTitle')} scroll={false}>
      <ItemGrid
        pages={useLikedItems()}
        empty={
          <EmptyState icon={Heart} title={t('noLikes')} body={t('noLikesBody')} action={browse} />
        }
      />
    </Screen>
  );
}
