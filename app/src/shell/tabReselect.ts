import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from './screenContext';

const listeners = new Set<() => void>();

export const emitTabReselect = () => listeners.forEach((listener) => listener());

/** Calls `onReselect` when the current tab is tapped again while this screen is focused. */
export function useTabReselect(onReselect: () => void) {
  const isFocused = useIsFocused();
  const handleReselect = useEffectEvent(onReselect);
  useEffect(() => {
    if (!isFocused) return;
    const listener = () => handleReselect();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [isFocused]);
}
