import { createStore } from 'zustand';

/** The number of fetches and listeners that are waiting for their first response. */
export const pendingReadStore = createStore(() => ({ count: 0 }));

/** Counts one read as pending until the returned function is first called. */
export function trackPendingRead(): () => void {
  let isPending = true;
  pendingReadStore.setState(({ count }) => ({ count: count + 1 }));
  return () => {
    if (!isPending) return;
    isPending = false;
    pendingReadStore.setState(({ count }) => ({ count: count - 1 }));
  };
}
