import { after, DAY, type Account, type Notification } from '@danchu/domain';
import { describeNews } from '@danchu/domain/src/notices/catalogue';
import type { Context } from '../../core/context';
import { describeError } from '../../core/errors';
import { enqueueOnce, type JobKind } from '../../workers/jobs';

/** An address that no longer exists would otherwise stay among the operator's failing jobs for good. */
const MAIL_RETRY_PERIOD = 7 * DAY;

async function sendMail(ctx: Context, notification: Notification, reader: Account) {
  const { title, body, path, mailed } = describeNews(notification, reader.locale);
  if (!mailed) return;
  const text = `${body}\n\n${ctx.webUrl}${path}`;
  await ctx.mailer.send({ to: reader.email, subject: title, text });
}

async function sendPush(ctx: Context, notification: Notification, reader: Account) {
  const { title, body, path, topic } = describeNews(notification, reader.locale);
  if (reader.silencedTopics.includes(topic)) return;
  const payload = { notificationId: notification.id, title, body, path };
  await ctx.push?.send(reader.id, notification.type, payload);
}

export const mailRetryJob: JobKind<Notification> = {
  name: 'retryMail',
  lane: 'bulk',
  async run(ctx, notification) {
    const isExpired = ctx.clock.now() > after(notification.createdAt, MAIL_RETRY_PERIOD);
    const reader = await ctx.db.find('accounts', notification.userId);
    if (reader && !isExpired) await sendMail(ctx, notification, reader);
  },
};

/** Sends a stored notification by push and mail. The list has it already, so a lost push is only logged. */
export async function deliverNotification(
  ctx: Context,
  notification: Notification,
  reader: Account,
) {
  const notificationId = notification.id;
  await sendPush(ctx, notification, reader).catch((error: unknown) =>
    ctx.log.error('Push failed', { notificationId, error: describeError(error) }),
  );
  await sendMail(ctx, notification, reader).catch(() =>
    enqueueOnce(ctx, mailRetryJob, notificationId, notification),
  );
}

export const deliveryJob: JobKind<Notification> = {
  name: 'deliver',
  lane: 'bulk',
  async run(ctx, notification) {
    const reader = await ctx.db.find('accounts', notification.userId);
    if (reader) await deliverNotification(ctx, notification, reader);
    // A refund can complete after its buyer's account was deleted.
    else await ctx.db.doc('notifications', notification.id).delete();
  },
};
