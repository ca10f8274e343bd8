import type { Listing } from '@danchu/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../../core/database';

export type OptionalKey = string | null | undefined;

/** The media keys of a listing or a draw. */
export const getPhotoKeys = ({
  photoKeys,
  thumbnailKey,
}: Pick<Listing, 'photoKeys' | 'thumbnailKey'>) => [...photoKeys, thumbnailKey];

/** Goes by the operator log, which outlasts the role and the account. */
async function hasActedAsOperator(db: Database, userId: string) {
  const entries = db.collection('operatorLog').where('operatorId', '==', userId);
  return (await db.list(entries.limit(1))).length > 0;
}

/**
 * Returns every key of `uploaderId` that a document refers to, so each field that holds a key must
 * be read here. Notifications are left out on purpose: they must not keep a deleted photo public.
 */
export async function collectReferencedKeys(db: Database, uploaderId: string) {
  const keys = new Set<OptionalKey>();

  async function addKeys<T>(query: Query<T>, getKeys: (document: T) => OptionalKey[]) {
    for await (const page of db.pages(query)) {
      for (const key of page.flatMap((snapshot) => getKeys(snapshot.data()))) keys.add(key);
    }
  }

  // Each source is read before the documents that copy from it, so that a concurrent copy is seen.
  const user = await db.find('users', uploaderId);
  keys.add(user?.avatarKey).add(user?.wardrobe.coverKey);
  await addKeys(db.collection('items').where('sellerId', '==', uploaderId), getPhotoKeys);
  await addKeys(db.collection('markets').where('sellerId', '==', uploaderId), (market) => [
    market.coverKey,
  ]);
  await addKeys(db.collection('orders').where('sellerId', '==', uploaderId), (order) =>
    getPhotoKeys(order.listing),
  );
  for (const partyField of ['buyerId', 'sellerId']) {
    await addKeys(db.collection('disputes').where(partyField, '==', uploaderId), (dispute) =>
      [dispute, ...dispute.statements].flatMap(({ photoKeys }) => photoKeys),
    );
  }
  await addKeys(
    db.collection('reports').where('reporterId', '==', uploaderId),
    (report) => report.photoKeys,
  );
  await addKeys(
    db.collection('reportCases').where('sellerId', '==', uploaderId),
    (reportCase) => reportCase.exhibit.photoKeys,
  );
  if (await hasActedAsOperator(db, uploaderId)) {
    await addKeys(db.collection('promotions'), (promotion) => [promotion.bannerKey]);
    await addKeys(db.collection('draws'), getPhotoKeys);
  }
  return keys;
}
