import type { Handler } from '../../core/dispatch';

const PER_BATCH = 500;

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
  for await (const page of db.pages(chosen.select(), PER_BATCH)) {
    const batch = db.firestore.batch();
    for (const { ref } of page) batch.update(ref, { read: true });
    await batch.commit();
  }
};
