import type { Item, Review, User } from '@danchu/domain';
import { useState, type ReactNode } from 'react';
import { usePages, type Pages } from '../../api';
import { reviewsOf } from '../../api/queries/trust';
import { ItemTile } from '../../components/items/ItemTile';
import { TileSkeletons, useTileColumns } from '../../components/items/TileBlock';
import { PagedList } from '../../components/PagedList';
import { ReviewRow } from '../../components/trust/ReviewRow';
import { ReviewSummary } from '../../components/trust/ReviewSummary';
import { useAccount } from '../../session';
import { space } from '../../theme';
import { EmptyTab, type Closure } from './EmptyTab';
import { PinCorner } from './PinCorner';
import { RailChips } from './RailChips';
import { useMarkSeen } from './useMarkSeen';
import { NO_FILTERS, useRail } from './useRail';
import { WardrobeTabs, type Tab } from './WardrobeTabs';

/** About where the owner's name leaves the screen. */
const NAME_OFFSET = 300;

interface Props {
  owner: User;
  isMine: boolean;
  onPassName: (isPast: boolean) => void;
  /** What scrolls away above the tabs. */
  children: ReactNode;
}

const isReview = (row: Item | Review): row is Review => 'rating' in row;
const typeOfRow = (row: Item | Review) => (isReview(row) ? 'review' : 'piece');

const renderPin = (item: Item) => <PinCorner item={item} />;
const renderRow = (row: Item | Review) =>
  isReview(row) ? (
    <ReviewRow review={row} />
  ) : (
    <ItemTile item={row} hideSeller renderCorner={renderPin} />
  );

function useClosure({ id, record }: User): Closure | null {
  const isBlocked = useAccount()?.blockedIds.includes(id);
  if (record.suspended) return 'suspended';
  return isBlocked ? 'blocked' : null;
}

/** One list serves all three tabs, so that changing tab keeps the page where it is. */
export function WardrobeList({ owner, isMine, onPassName, children }: Props) {
  const [tab, setTab] = useState<Tab>('available');
  const [filters, setFilters] = useState(NO_FILTERS);
  const columns = useTileColumns();
  const closure = useClosure(owner);
  const showsReviews = tab === 'reviews';
  const rail = useRail(owner, showsReviews || closure ? null : tab, filters);
  const reviews = usePages(showsReviews ? reviewsOf(owner.id) : null, { live: true });
  const pieces: Pages<Item> = closure ? { ...rail.shown, status: 'ready', data: [] } : rail.shown;
  useMarkSeen(owner.id, rail.whole.data);

  function showTab(chosen: Tab) {
    setTab(chosen);
    setFilters(NO_FILTERS);
  }

  return (
    <PagedList<Item | Review>
      {...(showsReviews
        ? { pages: reviews, divided: true }
        : { pages: pieces, columns, gap: space.xl, skeleton: <TileSkeletons /> })}
      renderItem={renderRow}
      getItemType={typeOfRow}
      onScroll={({ nativeEvent }) => onPassName(nativeEvent.contentOffset.y > NAME_OFFSET)}
      header={
        <>
          {children}
          <WardrobeTabs owner={owner} value={tab} rail={rail.whole} onChange={showTab} />
          {showsReviews && owner.record.reviews.count > 0 && (
            <ReviewSummary record={owner.record} />
          )}
          <RailChips rail={rail.whole} filters={filters} onChange={setFilters} />
        </>
      }
      empty={
        <EmptyTab
          {...{ owner, isMine, tab, closure }}
          onClearFilters={
            filters.category || filters.sizeKey ? () => setFilters(NO_FILTERS) : undefined
          }
        />
      }
    />
  );
}
