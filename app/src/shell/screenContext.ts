import { createContext, use, useEffect, useEffectEvent } from 'react';

/** Asks whether to leave, and calls `leave` on a yes. */
export type LeaveQuestion = (leave: () => void) => void;

export interface ScreenHandle {
  /** False on a tab, which has no Back and sits above the tab bar. */
  isPushed: boolean;
  setTitle(title: string): void;
  /** Returns the function that lifts the guard. */
  guard(ask: LeaveQuestion): () => void;
}

export const ScreenContext = createContext<ScreenHandle | null>(null);
export const FocusContext = createContext(true);
/** The distance from the top of the window to the top of each screen. */
export const ScreenOffsetContext = createContext(0);

/** Whether this screen is the one in view. Outside any screen it is always true. */
export const useIsFocused = (): boolean => use(FocusContext);

export const useIsPushed = (): boolean => use(ScreenContext)?.isPushed ?? false;

/** Names the browser's tab while this screen is in view. */
export function usePageTitle(title: string | undefined) {
  const screen = use(ScreenContext);
  useEffect(() => {
    if (title) screen?.setTitle(title);
  }, [screen, title]);
}

/** While `isGuarded`, Back by button, gesture or browser asks first. */
export function useLeaveGuard(isGuarded: boolean, ask: LeaveQuestion) {
  const screen = use(ScreenContext);
  const askNow = useEffectEvent(ask);
  useEffect(
    () => (isGuarded ? screen?.guard((leave) => askNow(leave)) : undefined),
    [screen, isGuarded],
  );
}
