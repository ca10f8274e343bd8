import { useRead } from '../../api';
import { entryOf } from '../../api/queries/draws';
import { useMyId } from '../../session';

export function useMyEntry(drawId: string) {
  const myId = useMyId();
  return useRead(myId ? entryOf(myId, drawId) : null, { live: true, keep: true });
}
