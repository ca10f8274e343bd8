import { useCallback, useRef, useState } from 'react';
import { Failure } from './failure';

export interface ActionState<Args extends unknown[]> {
  /** Resolves with whether it succeeded, and never rejects. A second tap meanwhile does nothing. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  /** True once a run has succeeded, which can be before a listener reports the write. */
  hasSucceeded: boolean;
  /** Why the last run failed. */
  error: Error | null;
  reset: () => void;
}

/** Something that a tap sets off, with its progress and its failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { onError }: { onError?: (error: Error) => void } = {},
): ActionState<Args> {
  const [isPending, setIsPending] = useState(false);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  // Two taps can land before the redraw that disables the button.
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
      setHasSucceeded(true);
      return true;
    } catch (thrown) {
      const failure = thrown instanceof Error ? thrown : new Failure('unexpected', thrown);
      setError(failure);
      onError?.(failure);
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, hasSucceeded, error, reset: useCallback(() => setError(null), []) };
}
