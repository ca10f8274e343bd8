import { DAY, SECOND } from '@danchu/domain';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { useIsFocused } from '../shell/screenContext';
import { requestCheck } from './checkRequests';

/** How far the server's clock is ahead of the device's. Null until the first try to learn it ends. */
const clock = createStore<{ offset: number | null }>(() => ({ offset: 0 }));

const serverTime = () => Date.now() + (clock.getState().offset ?? 0);

export const serverNow = (): Date => new Date(serverTime());

export const awaitServerTime = () => clock.setState({ offset: null });

/** Counted from the answer's arrival, so the app may trail the server but is never ahead of it. */
export const setServerTime = (readAt: Date) =>
  clock.setState({ offset: readAt.getTime() - Date.now() });

/** Redraws when `read` changes. It is asked at each time that `nextChange` names, while in view. */
function useClock<T>(read: () => T, nextChange: () => number | null): T {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (redraw: () => void) => {
      if (!isFocused) return () => undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        const next = nextChange();
        // A timer cannot be set further ahead than 24 days.
        if (next !== null) timer = setTimeout(tick, Math.min(next - serverTime(), DAY));
        redraw();
      };
      const unsubscribe = clock.subscribe(tick);
      tick();
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [isFocused, nextChange],
  );
  useEffect(() => {
    if (isFocused && nextChange() !== null) requestCheck('countdown');
  }, [isFocused, nextChange]);
  return useSyncExternalStore(subscribe, read);
}

/** The server's time, in whole steps of `every`. */
export function useNow(every = SECOND): Date {
  const step = useCallback(() => Math.floor(serverTime() / every) * every, [every]);
  const nextStep = useCallback(() => step() + every, [step, every]);
  return new Date(useClock(step, nextStep));
}

/** Turns true at that instant on the server's clock, with no redraw before. False for null. */
export function useHasPassed(instant: Date | null | undefined): boolean {
  const time = instant?.getTime() ?? null;
  const nextChange = useCallback(
    () => (time !== null && time > serverTime() ? time : null),
    [time],
  );
  return useClock(() => {
    // Until the server has told its time, the device's is trusted only to the day.
    const margin = clock.getState().offset === null ? DAY : 0;
    return time !== null && serverTime() >= time + margin;
  }, nextChange);
}
