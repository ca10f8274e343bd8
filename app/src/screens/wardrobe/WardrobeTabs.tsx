import { SECOND, type Item, type User } from '@danchu/domain';
import { useEffect, useRef } from 'react';
import { refresh, useRead, type Pages } from '../../api';
import { countOn, type Rail } from '../../api/queries/wardrobes';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useFormat, useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';

export type Tab = Rail | 'reviews';

/** Debounces the recount, so that a burst of sales costs each visitor one. */
const RECOUNT_DELAY = SECOND;

interface Props {
  owner: User;
  value: Tab;
  /** The rail in view. */
  rail: Pages<Item>;
  onChange: (tab: Tab) => void;
}

export function WardrobeTabs({ owner, value, rail, onChange }: Props) {
  const t = useText(wardrobeText);
  const available = useCount(owner.id, 'available');
  const sold = useCount(owner.id, 'sold');
  useRecountOnChange(owner.id, rail);

  return (
    <SegmentedTabs<Tab>
      value={value}
      onChange={onChange}
      tabs={[
        { value: 'available', label: t('tab.available'), count: available },
        { value: 'sold', label: t('tab.sold'), count: sold },
        { value: 'reviews', label: t('tab.reviews'), count: owner.record.reviews.count },
      ]}
    />
  );
}

function useCount(ownerId: string, rail: Rail) {
  const format = useFormat();
  const count = useRead(countOn(ownerId, rail), { keep: true }).data;
  return count && format.cappedCount(count);
}

/** Firestore cannot listen to a count, so both are fetched again when the listed ids change. */
function useRecountOnChange(ownerId: string, rail: Pages<Item>) {
  const isFresh = rail.status === 'ready' && !rail.isFromDevice;
  const listedIds = isFresh
    ? rail.data
        .map(({ id }) => id)
        .sort()
        .join()
    : null;
  const countedIds = useRef(listedIds);

  useEffect(() => {
    countedIds.current ??= listedIds;
    if (listedIds === null || listedIds === countedIds.current) return;
    const timer = setTimeout(() => {
      countedIds.current = listedIds;
      void refresh(countOn(ownerId, 'available'), countOn(ownerId, 'sold'));
    }, RECOUNT_DELAY);
    return () => clearTimeout(timer);
  }, [ownerId, listedIds]);
}
