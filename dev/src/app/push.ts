import type { PushMessage, PushService } from '@danchu/app/src/integrations/pushService';

/** A notification, with the stamp that the server's half of this stand-in puts on it. */
export interface Stamped {
  id: string;
  push?: PushMessage;
}

type WatchLatest = (userId: string, onChange: (notifications: Stamped[]) => void) => () => void;

/** Receives each push that is stamped while the member is registered. */
export function standInPush(watchLatest: WatchLatest): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let stopWatching: (() => void) | undefined;

  return {
    async register(userId) {
      stopWatching?.();
      const seen = new Set<string>();
      let isBacklog = true;
      stopWatching = watchLatest(userId, (notifications) => {
        for (const { id, push } of notifications) {
          if (!push || seen.has(id)) continue;
          seen.add(id);
          if (!isBacklog) listeners.forEach((listener) => listener(push));
        }
        isBacklog = false;
      });
      return 'granted';
    },
    unregister: async () => stopWatching?.(),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
