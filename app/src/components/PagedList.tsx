import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pages } from '../api/results';
import { space } from '../theme';
import { Divider } from './Divider';
import { ErrorMessage } from './ErrorMessage';
import { Loading, ReadView } from './ReadView';
import { RecycledList, type ListHandle } from './RecycledList';
import { useRefresh } from './useRefresh';
import { useVisibleRows } from './useVisibleRows';

export interface PagedListProps<T> extends Pick<
  FlashListProps<T>,
  'onScroll' | 'getItemType' | 'extraData'
> {
  pages: Pages<T>;
  renderItem: (item: T, index: number) => ReactElement | null;
  /** The header, footer and cells all sit inside the gutter. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  /** Between rows. */
  gap?: number;
  /** A line between rows, in place of the gap. */
  divided?: boolean;
  ref?: Ref<ListHandle<T>>;
}

const HALF_COLUMN_GAP = space.md / 2;

/** FlashList's viewability timer throws if `data` has become undefined since it was set. */
const NO_ROWS: never[] = [];

const idOf = ({ id }: { id: string }) => id;

/** Every long list: it recycles its cells, pages as it scrolls, and has the four states. */
export function PagedList<T extends { id: string }>({
  pages,
  renderItem,
  header,
  footer,
  empty,
  skeleton,
  columns = 1,
  divided,
  gap = divided ? 0 : space.md,
  ...rest
}: PagedListProps<T>) {
  const refresh = useRefresh(pages.retry);
  const reportVisibleRows = useVisibleRows(pages);
  const renderCell = useCallback(
    ({ item, index }: { item: T; index: number }) => (
      <View style={[styles.cell, { paddingBottom: gap }]}>
        {divided && index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    ),
    [renderItem, gap, divided],
  );

  return (
    <RecycledList
      {...rest}
      {...refresh}
      data={pages.data ?? NO_ROWS}
      keyExtractor={idOf}
      renderItem={renderCell}
      numColumns={columns}
      onEndReached={pages.moreError ? undefined : pages.loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={reportVisibleRows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? <View style={[styles.cell, styles.header]}>{header}</View> : null
      }
      ListFooterComponentStyle={styles.footerContainer}
      ListFooterComponent={
        <View style={[styles.cell, styles.footer]}>
          <ReadView read={pages} skeleton={skeleton} empty={pages.hasMore ? null : empty}>
            {() => null}
          </ReadView>
          {pages.isLoadingMore && <Loading />}
          <ErrorMessage error={pages.moreError} onRetry={pages.loadMore} />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter - HALF_COLUMN_GAP },
  cell: { paddingHorizontal: HALF_COLUMN_GAP },
  header: { gap: space.lg, paddingBottom: space.lg },
  // The footer fills the remaining height, which centres the loading, empty and failed states.
  footerContainer: { flexGrow: 1 },
  footer: { flexGrow: 1, gap: space.lg, paddingBottom: space.xxl },
});
