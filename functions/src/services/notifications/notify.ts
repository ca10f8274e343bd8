import { idOf, type Account, type News, type Notification } from '@danchu/domain';
import { describeNews, topicOf } from '@danchu/domain/src/notices/catalogue';
import type { Context } from '../../core/context';
import { describeError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { enqueue, type JobKind } from '../../workers/jobs';

/** `subject` names the occasion: the same reader, type and subject make the same notification. */
export const getNotificationId = (userId: string, news: News, subject: string) =>
  idOf(userId, news.type, subject);

export function newNotification(
  userId: string,
  news: News,
  subject: string,
  now: Date,
): Notification {
  return {
    ...news,
    id: getNotificationId(userId, news, subject),
    userId,
    topic: topicOf(news.type),
    read: false,
    createdAt: now,
  };
}

/** Sends a stored notification by mail and push. The list has it already, so a lost push is only logged. */
export async function deliver(ctx: Context, notification: Notification, reader: Account) {
  const { title, body, path, topic, mailed } = describeNews(notification, reader.locale);
  if (mailed)
    await ctx.mailer.send({
      to: reader.email,
      subject: title,
      text: `${body}\n\n${ctx.webUrl}${path}`,
    });
  if (reader.silencedTopics.includes(topic)) return;

  const notificationId = notification.id;
  await ctx.push
    ?.send(reader.id, notification.type, { notificationId, title, body, path })
    .catch((error: unknown) =>
      ctx.log.error('Push failed', { notificationId, error: describeError(error) }),
    );
}

export const deliveryJob: JobKind<Notification> = {
  name: 'deliver',
  lane: 'bulk',
  async run(ctx, notification) {
    const reader = await ctx.db.find('accounts', notification.userId);
    if (reader) await deliver(ctx, notification, reader);
    // A refund can complete after its buyer's account was deleted.
    else await ctx.db.doc('notifications', notification.id).delete();
  },
};

/** Tells one member, as part of the change that it is about. */
export function notify(tx: Tx, userId: string, news: News, subject: string) {
  const notification = newNotification(userId, news, subject, tx.now);
  tx.set('notifications', notification.id, notification);
  enqueue(tx, deliveryJob, notification.id, notification);
}

/** Like `notify`, but does nothing if the member has this notification already. */
export async function notifyOnce(tx: Tx, userId: string, news: News, subject: string) {
  const existing = await tx.find('notifications', getNotificationId(userId, news, subject));
  if (!existing) notify(tx, userId, news, subject);
}
