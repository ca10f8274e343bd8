import { SECOND, type Result } from '@danchu/domain';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send } from './call';
import { onCheckRequest } from './checkRequests';
import { awaitServerTime, serverNow, setServerTime } from './clock';
import { loadFirebase } from './firebase';
import { queryClient } from './queryClient';

const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 8 * SECOND;
/** Countdowns that open within this long of the last check share it. */
const TIME_KEEPS_FOR = 10 * SECOND;

/**
 * Keeps the online state and the clock. One question serves both: the app is online while NetInfo
 * reports a network and the server tells its time. Returns the function that stops it.
 */
export function watchConnection(): () => void {
  let hasNetwork = false;
  let isChecking = false;
  let checkedAt = -Infinity;
  let wait = FIRST_RETRY;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function check() {
    if (!hasNetwork || isChecking) return;
    isChecking = true;
    clearTimeout(retry);
    try {
      const answer = (await send('account', 'serverTime', {})) as Result<'account', 'serverTime'>;
      setServerTime(answer.readAt);
      checkedAt = performance.now();
      const { database } = await loadFirebase();
      if (!onlineManager.isOnline()) await database.reconnect();
      onlineManager.setOnline(hasNetwork);
      wait = FIRST_RETRY;
    } catch {
      goOffline();
      retry = setTimeout(check, wait);
      wait = Math.min(wait * 2, SLOWEST_RETRY);
    }
    isChecking = false;
  }

  function goOffline() {
    onlineManager.setOnline(false);
    setServerTime(serverNow());
  }

  awaitServerTime();
  queryClient.mount();
  // Left alone, React Query would follow the browser's events, and NetInfo would poll Google.
  onlineManager.setEventListener(() => () => undefined);
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== false && hasNetwork) return;
    hasNetwork = isConnected !== false;
    if (hasNetwork) void check();
    else goOffline();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    // iOS delivers no network events in the background, so `hasNetwork` may be stale.
    void NetInfo.refresh();
    void check();
  });
  const stopRequests = onCheckRequest((reason) => {
    if (reason === 'silence' || performance.now() - checkedAt > TIME_KEEPS_FOR) void check();
  });

  return () => {
    hasNetwork = false;
    clearTimeout(retry);
    stopNetInfo();
    foreground.remove();
    stopRequests();
    queryClient.unmount();
  };
}
