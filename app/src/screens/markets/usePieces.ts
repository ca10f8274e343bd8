import { outOfDraft, type Item, type Market } from '@danchu/domain';
import { useMemo } from 'react';
import { usePages, type Pages } from '../../api';
import { piecesIn } from '../../api/queries/markets';

/** A market's pieces, live. In its owner's preview they look as they will once it is announced. */
export function usePieces(market: Market): Pages<Item> {
  const pages = usePages(piecesIn(market), { live: true, keep: true });
  const isPreview = market.state !== 'announced';
  const previewed = useMemo(
    () => isPreview && pages.data?.map((piece) => ({ ...piece, ...outOfDraft(piece) })),
    [isPreview, pages.data],
  );
  return previewed ? { ...pages, status: 'ready', data: previewed } : pages;
}
