import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, radius, space, useIsWide } from '../../theme';
import { Skeleton } from '../Skeleton';

const COLUMN_WIDTH = 200;

/** Two on a phone, and as many as fit on anything wider. */
export function useTileColumns(): number {
  const room = useWindowDimensions().width - (useIsWide() ? layout.sidebar : 0);
  return Math.max(2, Math.floor(Math.min(room, layout.content) / COLUMN_WIDTH));
}

/** A few tiles in the grid's columns, all drawn at once. */
export function TileBlock({ children }: { children: ReactNode }) {
  const width = `${100 / useTileColumns()}%` as const;
  return (
    <View style={styles.block}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

export function TileSkeletons({ rows = 2 }: { rows?: number }) {
  const length = rows * useTileColumns();
  return (
    <TileBlock>
      {Array.from({ length }, (_, index) => (
        <View key={index} style={styles.skeleton}>
          <Skeleton style={styles.photo} />
          <Skeleton style={styles.title} />
          <Skeleton style={styles.price} />
        </View>
      ))}
    </TileBlock>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xl,
    marginHorizontal: -space.md / 2,
  },
  cell: { paddingHorizontal: space.md / 2 },
  skeleton: { gap: space.sm },
  photo: { aspectRatio: layout.tileRatio, borderRadius: radius.photo },
  title: { width: '80%' },
  price: { width: '45%', height: space.lg },
});
