import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../device/storage';
import { useIsFocused } from '../shell/screenContext';
import { useOnline } from './online';

/** Starts listening, and returns the function that stops. */
type Start = (onError: (error: Error) => void) => (() => void) | undefined;

/** Listens while the screen is in view and online. A new key starts over, and a null one rests. */
export function useListener(key: string | null, start: Start) {
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  // What the rules denied to a guest they may allow to a member.
  const owner = useDevice((device) => device.owner);
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const startNow = useEffectEvent(start);

  useEffect(() => {
    if (key === null || !isFocused || !isOnline) return;
    const stop = startNow(setError);
    return () => {
      stop?.();
      setError(null);
    };
  }, [key, isFocused, isOnline, owner, attempt]);

  return { error, retry: useCallback(() => setAttempt((count) => count + 1), []) };
}
