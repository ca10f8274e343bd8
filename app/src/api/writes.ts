import type { CollectionName, Collections } from '@danchu/domain';
import { loadFirebase } from './firebase';
import { requireOnline } from './online';

export type Write = { collection: CollectionName; id: string } & (
  { kind: 'set' | 'update'; fields: object } | { kind: 'delete' }
);

export const setting = <C extends CollectionName>(
  collection: C,
  id: string,
  fields: Collections[C],
): Write => ({ kind: 'set', collection, id, fields });

export const updating = <C extends CollectionName>(
  collection: C,
  id: string,
  fields: Partial<Collections[C]>,
): Write => ({ kind: 'update', collection, id, fields });

export const deleting = (collection: CollectionName, id: string): Write => ({
  kind: 'delete',
  collection,
  id,
});

/** Writes an owner's own plain fields, all or none. Offline it fails, and nothing is queued. */
export async function commit(...writes: Write[]): Promise<void> {
  requireOnline();
  const { database } = await loadFirebase();
  await database.commit(writes);
}
