import type { Item } from '@danchu/domain';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../theme';
import { HorizontalScroller } from '../HorizontalScroller';
import { ItemTile, type TileOptions } from './ItemTile';
import { TileBlock, useTileColumns } from './TileBlock';

/** One row of tiles that runs off the gutter. A mouse cannot swipe, so a wide screen shows what fits. */
export function ItemShelf({ items, ...options }: TileOptions & { items: Item[] }) {
  const columns = useTileColumns();
  // The first render holds the tiles that fit the screen, and a background render adds the rest.
  const isInitialRender = useDeferredValue(false, true);
  const renderedItems = isInitialRender ? items.slice(0, columns + 1) : items;
  if (useIsWide()) {
    return (
      <TileBlock>
        {items.slice(0, columns).map((item) => (
          <ItemTile key={item.id} item={item} {...options} />
        ))}
      </TileBlock>
    );
  }
  return (
    <HorizontalScroller>
      {renderedItems.map((item) => (
        <View key={item.id} style={styles.tile}>
          <ItemTile item={item} {...options} />
        </View>
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  tile: { width: 152 },
});
