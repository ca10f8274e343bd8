import { idOf, type News, type Notification } from '@danchu/domain';
import { topicOf } from '@danchu/domain/src/notices/catalogue';
import type { Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { deliveryJob } from './delivery';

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
