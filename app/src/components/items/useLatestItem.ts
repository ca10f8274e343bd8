import type { Item } from '@danchu/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchOnce, queryClient } from '../../api';
import { itemById } from '../../api/queries/items';

/** What any screen has since learned of a list's item, such as that it sold. It reads nothing itself. */
export function useLatestItem(item: Item): Item {
  const description = itemById(item.id);
  const { data = item } = useQuery(
    {
      queryKey: [description],
      queryFn: () => fetchOnce(description),
      enabled: false,
      // A copy that is no newer than `item` causes no render.
      select: (shared) =>
        shared === null || shared.updatedAt > item.updatedAt ? shared : undefined,
    },
    queryClient,
  );
  return data === null ? { ...item, state: 'hidden' } : data;
}
