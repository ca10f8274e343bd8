import type { Item } from '@danchu/domain';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ItemRow } from '../../components/items/ItemRow';
import { Tag } from '../../components/Tag';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { tileText } from '../../i18n/text/tiles';
import { useGo } from '../../shell/go';
import { space } from '../../theme';

export function LikedPiece({ item }: { item: Item }) {
  const t = useText(studioText);
  const stateName = useText(tileText);
  const go = useGo();
  return (
    <ItemRow
      listing={item}
      onPress={() => go.to('Item', { itemId: item.id })}
      trailing={
        <View style={styles.tags}>
          <Tag
            icon={Heart}
            tone="amber"
            label={t('likes', { count: item.likeCount })}
            style={styles.tag}
          />
          {item.state !== 'active' && <Tag label={stateName(item.state)} style={styles.tag} />}
        </View>
      }
    />
  );
}

export function NoLikes({ sellerId }: { sellerId: string }) {
  const t = useText(studioText);
  const go = useGo();
  const onPress = () => go.to('Wardrobe', { userId: sellerId });
  return (
    <EmptyState
      icon={Heart}
      title={t('noLikes')}
      body={t('noLikesBody')}
      action={{ label: t('myWardrobe'), variant: 'secondary', onPress }}
    />
  );
}

const styles = StyleSheet.create({ tags: { gap: space.xs }, tag: { alignSelf: 'flex-end' } });
