import type { NoticeTopic } from '@danchu/domain';
import { useEffect, useRef } from 'react';
import { refresh, useRead } from '../../api';
import { notificationsOf, unreadCountOf } from '../../api/queries/notifications';
import { useMyId } from '../../session';

/** A count cannot be listened to, so it is taken again whenever the newest notification changes. */
export function useUnreadCount(topic: NoticeTopic | null = null): number {
  const myId = useMyId();
  const newest = useRead(myId ? notificationsOf(myId, null, 1) : null, { live: true }).data;
  const countedWith = useRef(newest);

  useEffect(() => {
    const hasChanged = countedWith.current !== undefined && countedWith.current !== newest;
    countedWith.current = newest;
    if (myId && hasChanged) void refresh(unreadCountOf(myId, topic));
  }, [myId, topic, newest]);

  return useRead(myId && newest?.length ? unreadCountOf(myId, topic) : null).data ?? 0;
}
