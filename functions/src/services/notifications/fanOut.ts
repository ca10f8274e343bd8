import { Readable } from 'node:stream';
import { after, DAY, MINUTE, type News } from '@danchu/domain';
import type { Query, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { isAlreadyThere } from '../../core/errors';
import { newJob, resumeQuery, type JobKind } from '../../workers/jobs';
import { groupDeliveryJob, type GroupNews } from './groupDelivery';
import { getNotificationId, newNotification } from './notify';

const READERS_PER_BATCH = 490;
const BATCHES_PER_QUERY = 5;
/** Fan-outs write most notifications, and without an expiry their storage grows without limit. */
const RETENTION_TIME = 90 * DAY;
/** Well inside a function's time limit. The next sweep carries on from the cursor. */
const MAX_RUN_TIME = 3 * MINUTE;

interface Broadcast<Row> {
  /** Equality filters only: it is walked in id order, which needs no composite index. */
  audience: Query<Row>;
  /** The field of each row that holds the reader's uid. */
  readerField: keyof Row & string;
  exceptUserId?: string;
  news: News;
  /** Names the occasion. No one hears of one type of news about one subject twice. */
  subject: string;
}

interface ReaderBatch {
  userIds: string[];
  /** The id of the batch's last audience document, which is the cursor after it. */
  lastId: string;
}

/** Streams one query's rows and keeps only the uids, because snapshots take many times the memory. */
async function readAudiencePage<Row>(
  { audience, readerField }: Broadcast<Row>,
  cursor: string | null,
) {
  const rows: AsyncIterable<unknown> = resumeQuery(audience, cursor)
    .select(readerField)
    .limit(READERS_PER_BATCH * BATCHES_PER_QUERY)
    .stream();

  const batches: ReaderBatch[] = [];
  let userIds: string[] = [];
  let lastId = '';
  for await (const row of rows as AsyncIterable<QueryDocumentSnapshot>) {
    userIds.push(row.get(readerField));
    lastId = row.id;
    if (userIds.length === READERS_PER_BATCH) {
      batches.push({ userIds, lastId });
      userIds = [];
    }
  }
  const nextCursor = batches.length === BATCHES_PER_QUERY ? lastId : null;
  if (userIds.length > 0) batches.push({ userIds, lastId });
  return { batches, nextCursor };
}

async function* readAudience<Row>(broadcast: Broadcast<Row>, startCursor: string | null) {
  let cursor = startCursor;
  do {
    const { batches, nextCursor } = await readAudiencePage(broadcast, cursor);
    for (const { userIds, lastId } of batches) {
      const readerIds = [...new Set(userIds)].filter((userId) => userId !== broadcast.exceptUserId);
      yield { userIds: readerIds, lastId };
    }
    cursor = nextCursor;
  } while (cursor);
}

function buildBatch({ db, clock }: Context, group: GroupNews): WriteBatch {
  const now = clock.now();
  const expiresAt = after(now, RETENTION_TIME);
  const batch = db.firestore.batch();
  for (const userId of group.userIds) {
    const notification = newNotification(userId, group.news, group.subject, now);
    batch.create(db.doc('notifications', notification.id), { ...notification, expiresAt });
  }
  const delivery = newJob(groupDeliveryJob, db.newId(), group, now);
  return batch.create(db.doc('jobs', delivery.id), delivery);
}

async function listUnnotifiedUserIds({ db }: Context, { userIds, news, subject }: GroupNews) {
  const stored = await db.firestore.getAll(
    ...userIds.map((userId) => db.doc('notifications', getNotificationId(userId, news, subject))),
  );
  return userIds.filter((_, index) => !stored[index]?.exists);
}

/** Duplicates are rare, so it looks for existing notifications only after a batch is rejected. */
async function notifyGroupOnce(
  ctx: Context,
  group: GroupNews,
  commit: (batch?: WriteBatch) => Promise<void>,
): Promise<void> {
  if (group.userIds.length === 0) return commit();
  try {
    await commit(buildBatch(ctx, group));
  } catch (error) {
    if (!isAlreadyThere(error)) throw error;
    await notifyGroupOnce(
      ctx,
      { ...group, userIds: await listUnnotifiedUserIds(ctx, group) },
      commit,
    );
  }
}

/**
 * A job that tells an audience of any size. Each batch commits with the job's cursor and with the
 * job that pushes and mails it, so a crash loses no one. `plan` runs again at each resumption, and
 * gives null once the news is no longer true.
 */
export function defineFanOut<Payload extends object, Row>(
  name: string,
  plan: (ctx: Context, payload: Payload) => Promise<Broadcast<Row> | null> | Broadcast<Row> | null,
): JobKind<Payload> {
  return {
    name,
    lane: 'bulk',
    async run(ctx, payload, { cursor, checkpoint }) {
      const broadcast = await plan(ctx, payload);
      if (!broadcast) return;
      const { news, subject } = broadcast;
      const runDeadline = after(ctx.clock.now(), MAX_RUN_TIME);

      // The stream reads ahead, so the next query runs while this page's batches commit.
      const batches: AsyncIterable<ReaderBatch> = Readable.from(readAudience(broadcast, cursor), {
        highWaterMark: BATCHES_PER_QUERY,
      });
      for await (const { userIds, lastId } of batches) {
        await notifyGroupOnce(ctx, { userIds, news, subject }, (batch) =>
          checkpoint(lastId, batch),
        );
        if (ctx.clock.now() >= runDeadline) return { againAt: ctx.clock.now() };
      }
    },
  };
}
