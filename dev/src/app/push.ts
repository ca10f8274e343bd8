import type { PushMessage, PushService } from '@danchu/app/src/integrations/pushService';

/** A notification, with the stamp that the server's half of this stand-in puts on it. */
export interface Stamped {
  id: string;
  push?: PushMessage;
}

type WatchLatest = (userId: string, onChange: (notifications: Stamped[]) => void) => () => void;

/** A browser whose localStorage holds this key refuses permission for push. */
export const PUSH_DENIED_KEY = 'deny-push';

/** Receives each push that is stamped while the member is registered. */
export function standInPush(watchLatest: WatchLatest, isDenied: () => boolean): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let stopWatching: (() => void) | undefined;

  return {
    async register(userId) {
      stopWatching?.();
      if (isDenied()) return 'denied';
      const seen = new Set<string>();
      let isBacklog = true;
      return new Promise((resolve) => {
        stopWatching = watchLatest(userId, (notifications) => {
          for (const { id, push } of notifications) {
            if (!push || seen.has(id)) continue;
            seen.add(id);
            if (!isBacklog) listeners.forEach((listener) => listener(push));
          }
          isBacklog = false;
          resolve('granted');
        });
      });
    },
    unregister: async () => stopWatching?.(),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
