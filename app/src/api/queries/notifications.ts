import type { NoticeTopic } from '@danchu/domain';
import { countOf, queryOf } from '../descriptions';

/** Past 99 a badge says "99+". */
const MOST_COUNTED = 100;

const addressedTo = (userId: string, topic: NoticeTopic | null) =>
  [['userId', '==', userId], ...(topic ? [['topic', '==', topic] as const] : [])] as const;

export const notificationsOf = (userId: string, topic: NoticeTopic | null, limit = 20) =>
  queryOf('notifications', {
    where: addressedTo(userId, topic),
    orderBy: [['createdAt', 'desc']],
    limit,
  });

export const unreadCountOf = (userId: string, topic: NoticeTopic | null) =>
  countOf('notifications', {
    where: [...addressedTo(userId, topic), ['read', '==', false]],
    limit: MOST_COUNTED,
  });
