import type { Item } from '@danchu/domain';
import { useCallback, useEffect } from 'react';
import { space } from '../../theme';
import { PagedList, type PagedListProps } from '../PagedList';
import { useShownItems } from '../sellers/useShownItems';
import { ItemTile, type TileOptions } from './ItemTile';
import { TileSkeletons, useTileColumns } from './TileBlock';

type Props = TileOptions & Omit<PagedListProps<Item>, 'renderItem' | 'columns' | 'gap' | 'divided'>;

const NO_ITEMS: Item[] = [];

/** Every long list of goods. It leaves out blocked and suspended sellers. */
export function ItemGrid({
  pages,
  hideSeller,
  renderCorner,
  renderAction,
  onOpen,
  ...list
}: Props) {
  const columns = useTileColumns();
  const shown = useShownItems(pages.data ?? NO_ITEMS);
  const renderItem = useCallback(
    (item: Item) => <ItemTile {...{ item, hideSeller, renderCorner, renderAction, onOpen }} />,
    [hideSeller, renderCorner, renderAction, onOpen],
  );

  // With every loaded item left out, there is no end of the list to scroll to.
  const isAllLeftOut = shown.length === 0 && pages.hasMore;
  useEffect(() => {
    if (isAllLeftOut && !pages.moreError) pages.loadMore();
  }, [isAllLeftOut, pages]);

  return (
    <PagedList
      skeleton={<TileSkeletons />}
      {...list}
      pages={pages.status === 'ready' ? { ...pages, data: shown } : pages}
      renderItem={renderItem}
      columns={columns}
      gap={space.xl}
    />
  );
}
