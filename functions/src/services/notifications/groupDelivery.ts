import type { News } from '@danchu/domain';
import pMap from 'p-map';
import type { JobKind } from '../../workers/jobs';
import { deliverNotification } from './delivery';
import { newNotification } from './notify';

/** A crash can repeat the push or mail of at most this many readers. */
const READERS_PER_CHECKPOINT = 100;
const CONCURRENCY = 20;

export interface GroupNews {
  userIds: string[];
  news: News;
  subject: string;
}

/** Pushes and mails one batch of a fan-out. Batches are delivered side by side. */
export const groupDeliveryJob: JobKind<GroupNews> = {
  name: 'deliverToGroup',
  lane: 'bulk',
  async run(ctx, { userIds, news, subject }, { cursor, checkpoint }) {
    for (let start = Number(cursor); start < userIds.length; start += READERS_PER_CHECKPOINT) {
      const end = start + READERS_PER_CHECKPOINT;
      await pMap(
        await ctx.db.findAll('accounts', userIds.slice(start, end)),
        (reader) => {
          const notification = newNotification(reader.id, news, subject, ctx.clock.now());
          return deliverNotification(ctx, notification, reader);
        },
        { concurrency: CONCURRENCY },
      );
      if (end < userIds.length) await checkpoint(String(end));
    }
  },
};
