import { coverKeyOf, type Item } from '@danchu/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import { useGo } from '../../shell/go';
import { layout, space } from '../../theme';
import { Photo } from '../Photo';
import { SellerName } from '../sellers/SellerName';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LikeButton } from './LikeButton';
import { StatusOnPhoto } from './StatusOnPhoto';
import { useLatestItem } from './useLatestItem';

/** A tile redraws when one of these changes, so the functions should be stable. */
export interface TileOptions {
  /** Where all the tiles are one seller's. */
  hideSeller?: boolean;
  /** A mark or a button in the photo's top left corner. */
  renderCorner?: (item: Item) => ReactNode;
  /** A button under the tile. */
  renderAction?: (item: Item) => ReactNode;
  /** Called as the item opens. */
  onOpen?: (item: Item) => void;
}

export const ItemTile = memo(function ItemTile({
  item: listed,
  hideSeller,
  renderCorner,
  renderAction,
  onOpen,
}: TileOptions & { item: Item }) {
  const item = useLatestItem(listed);
  const format = useFormat();
  const go = useGo();
  const open = () => {
    onOpen?.(item);
    go.to('Item', { itemId: item.id });
  };

  return (
    <View role="group" aria-label={item.title}>
      <Touchable onPress={open}>
        <Photo mediaKey={coverKeyOf(item)} ratio={layout.tileRatio} style={styles.photo}>
          <StatusOnPhoto item={item} />
        </Photo>
        <View style={styles.line}>
          <Text variant="captionStrong" numberOfLines={1} style={styles.brand}>
            {item.brand}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.size}>
            {item.size}
          </Text>
        </View>
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {item.title}
        </Text>
        <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
          {format.won(item.price)}
        </Text>
        {!hideSeller && <SellerName sellerId={item.sellerId} variant="caption" tone="muted" />}
      </Touchable>
      {renderAction?.(item)}
      <LikeButton item={item} variant="onTile" style={styles.like} />
      {renderCorner && <View style={styles.corner}>{renderCorner(item)}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { marginBottom: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  brand: { flex: 1 },
  size: { maxWidth: '40%' },
  like: { position: 'absolute', top: 2, right: 2 },
  corner: { position: 'absolute', top: 2, left: 2 },
});
