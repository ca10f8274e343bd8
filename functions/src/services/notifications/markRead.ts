import type { Handler } from '../../core/dispatch';

export const markAllRead: Handler<'wardrobes', 'markAllRead'> = async (
  { db },
  reader,
  { topic },
) => {
  const unread = db
    .collection('notifications')
    .where('userId', '==', reader.id)
    .where('read', '==', false);
  const chosen = topic ? unread.where('topic', '==', topic) : unread;
  await db.writeEach(chosen, (batch, reference) => batch.update(reference, { read: true }));
};
