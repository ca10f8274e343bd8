import { after, DAY, type Account, type Notification } from '@danchu/domain';
import { describeNews } from '@danchu/domain/src/notices/catalogue';
import type { Context } from '../../core/context';
import { describeError } from '../../core/errors';
import { enqueueOnce, type JobKind } from '../../workers/jobs';

/** An address that no longer exists would otherwise stay among the operator's failing jobs for good. */
const MAIL_RETRY_PERIOD = 7 * DAY;

type Message = ReturnType<typeof describeNews>;

async function sendMail(ctx: Context, reader: Account, { title, body, path, mailed }: Message) {
  if (!mailed) return;
  const text = `${body}\n\n${ctx.webUrl}${path}`;
  await ctx.mailer.send({ to: reader.email, subject: title, text });
}

async function sendPush(
  ctx: Context,
  notification: Notification,
  reader: Account,
  { title, body, path, topic }: Message,
) {
  if (reader.silencedTopics.includes(topic)) return;
  const payload = { notificationId: notification.id, title, body, path };
  await ctx.push?.send(reader.id, notification.type, payload);
}

export const mailRetryJob: JobKind<Notification> = {
  name: 'retryMail',
  lane: 'bulk',
  async run(ctx, notification) {
    if (ctx.clock.now() > after(notification.createdAt, MAIL_RETRY_PERIOD)) return;
    const reader = await ctx.db.find('accounts', notification.userId);
    if (reader) await sendMail(ctx, reader, describeNews(notification, reader.locale));
  },
};

/** Sends a stored notification by push and mail. The list has it already, so a lost push is only logged. */
export async function deliverNotification(
  ctx: Context,
  notification: Notification,
  reader: Account,
) {
  const notificationId = notification.id;
  const message = describeNews(notification, reader.locale);
  await sendPush(ctx, notification, reader, message).catch((error: unknown) =>
    ctx.log.error('Push failed', { notificationId, error: describeError(error) }),
  );
  await sendMail(ctx, reader, message).catch(() =>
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
