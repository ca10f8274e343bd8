import { after, DAY, HOUR, uploaderOf } from '@danchu/domain';
import pMap from 'p-map';
import { transact, type Tx } from '../../core/transaction';
import { enqueue, type JobKind, type Sweep } from '../../workers/jobs';
import { collectReferencedKeys, type OptionalKey } from './references';

/** A series of edits shares one scan for references, and a deleted member's ID token expires first. */
const REMOVAL_DELAY = HOUR;
const CONCURRENCY = 16;

export const removePhotosJob: JobKind<{ uploaderId: string }> = {
  name: 'removePhotos',
  lane: 'bulk',
  async run({ db, clock, media }, { uploaderId }) {
    if (!media) return { againAt: after(clock.now(), DAY) };

    const [departure, releases] = await Promise.all([
      db.find('departures', uploaderId),
      db.list(db.collection('photoReleases').where('uploaderId', '==', uploaderId)),
    ]);
    // While the account exists, a file that was never released may belong to a draft on a device.
    const candidateKeys = departure
      ? await media.listKeys(uploaderId)
      : releases.flatMap(({ keys }) => keys);
    const referencedKeys = await collectReferencedKeys(db, uploaderId);
    const unusedKeys = candidateKeys.filter((key) => !referencedKeys.has(key));

    await pMap(unusedKeys, (key) => media.remove(key), { concurrency: CONCURRENCY });
    await pMap(releases, ({ id }) => db.doc('photoReleases', id).delete(), {
      concurrency: CONCURRENCY,
    });
  },
};

export function schedulePhotoRemoval(tx: Tx, uploaderId: string) {
  enqueue(tx, removePhotosJob, uploaderId, { uploaderId }, after(tx.now, REMOVAL_DELAY));
}

/** Queues each of `formerKeys` that is not in `currentKeys` for removal, unless another document uses it. */
export function releasePhotos(tx: Tx, formerKeys: OptionalKey[], currentKeys: OptionalKey[] = []) {
  const releasedKeys = formerKeys
    .filter((key) => typeof key === 'string')
    .filter((key) => !currentKeys.includes(key));

  // The photos of one draw can come from several operators.
  for (const uploaderId of new Set(releasedKeys.map(uploaderOf))) {
    const id = tx.db.newId();
    const keys = releasedKeys.filter((key) => uploaderOf(key) === uploaderId);
    tx.create('photoReleases', id, { id, uploaderId, keys });
    schedulePhotoRemoval(tx, uploaderId);
  }
}

/** Migrates the departures that lack `includesPhotos`, by scheduling the removal of their photos. */
export const departedPhotosSweep: Sweep = {
  async due({ db, media }) {
    if (!media) return null;
    // Firestore cannot query for a missing field, so two counts tell whether any lacks it.
    const departures = db.collection('departures');
    const totalCount = await db.count(departures);
    const migratedCount = await db.count(departures.where('includesPhotos', '==', true));
    return migratedCount < totalCount ? departures : null;
  },
  job: {
    name: 'scheduleDepartedPhotos',
    lane: 'bulk',
    run: (ctx, { id }) =>
      transact(ctx, async (tx) => {
        if ((await tx.get('departures', id)).includesPhotos) return;
        tx.update('departures', id, { includesPhotos: true });
        schedulePhotoRemoval(tx, id);
      }),
  },
};
