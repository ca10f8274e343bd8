import type { Account, News, Notification } from '@danchu/domain';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import { enqueueOnce, type JobKind } from '../../workers/jobs';
import { deliver, deliveryJob, newNotification } from './notify';

/** A crash can repeat the push or mail of at most this many readers. */
const READERS_PER_CHECKPOINT = 100;
const CONCURRENCY = 20;

export interface GroupNews {
  userIds: string[];
  news: News;
  subject: string;
}

/** A mail that fails is tried again by a job of its own, so that one address holds up no other. */
const deliverOrDefer = (ctx: Context, notification: Notification, reader: Account) =>
  deliver(ctx, notification, reader).catch(() =>
    enqueueOnce(ctx, deliveryJob, notification.id, notification),
  );

/** Pushes and mails one batch of a fan-out. Batches are delivered side by side. */
export const groupDeliveryJob: JobKind<GroupNews> = {
  name: 'deliverToGroup',
  lane: 'bulk',
  async run(ctx, { userIds, news, subject }, { cursor, checkpoint }) {
    for (let start = Number(cursor); start < userIds.length; start += READERS_PER_CHECKPOINT) {
      const end = start + READERS_PER_CHECKPOINT;
      await pMap(
        await ctx.db.findAll('accounts', userIds.slice(start, end)),
        (reader) =>
          deliverOrDefer(ctx, newNotification(reader.id, news, subject, ctx.clock.now()), reader),
        { concurrency: CONCURRENCY },
      );
      if (end < userIds.length) await checkpoint(String(end));
    }
  },
};
