import { MAX_QUERY_LIMIT, SECOND, type Item, type User } from '@danchu/domain';
import { useEffect, useRef } from 'react';
import { refresh, useRead, type Pages } from '../../api';
import { countOn, type Rail } from '../../api/queries/wardrobes';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';

export type Tab = Rail | 'reviews';

/** In a rush of sales, each visitor counts once it pauses. */
const RECOUNT_AFTER = SECOND;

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
  const count = useRead(countOn(ownerId, rail), { keep: true }).data;
  return count === MAX_QUERY_LIMIT ? `${count}+` : count;
}

/** A count cannot be listened to, so both are taken again when a piece joins or leaves the rail. */
function useRecountOnChange(ownerId: string, rail: Pages<Item>) {
  const isFresh = rail.status === 'ready' && !rail.isFromDevice;
  const contents = isFresh
    ? rail.data
        .map(({ id }) => id)
        .sort()
        .join()
    : null;
  const counted = useRef(contents);

  useEffect(() => {
    const hasChanged =
      contents !== null && counted.current !== null && counted.current !== contents;
    counted.current = contents;
    if (!hasChanged) return;
    const timer = setTimeout(
      () => refresh(countOn(ownerId, 'available'), countOn(ownerId, 'sold')),
      RECOUNT_AFTER,
    );
    return () => clearTimeout(timer);
  }, [ownerId, contents]);
}
