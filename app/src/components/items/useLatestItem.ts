import type { Item } from '@danchu/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchOnce, queryClient } from '../../api';
import { itemById } from '../../api/queries/items';

/** What any screen has since learned of a list's item, such as that it sold. It reads nothing itself. */
export function useLatestItem(item: Item): Item {
  const description = itemById(item.id);
  const { data = item } = useQuery(
    { queryKey: [description], queryFn: () => fetchOnce(description), enabled: false },
    queryClient,
  );
  if (data === null) return { ...item, state: 'hidden' };
  return data.updatedAt > item.updatedAt ? data : item;
}
