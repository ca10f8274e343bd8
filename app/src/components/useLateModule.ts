import { useEffect, useEffectEvent } from 'react';
import { Failure } from '../api/failure';
import { lateModule, type LateModule } from './lateModule';
import { showError } from './toast';

/** Loads `code` once `isNeeded` is true. Returns undefined until it has loaded. */
export function useLateModule<Module>(
  code: LateModule<Module>,
  isNeeded: boolean,
  onLoadError: () => void,
): Module | undefined {
  const handleError = useEffectEvent((cause: unknown) => {
    showError(new Failure('unreachable', cause));
    onLoadError();
  });
  useEffect(() => {
    if (isNeeded) code.load().catch((cause) => handleError(cause));
  }, [code, isNeeded]);
  return code.useModule();
}

const deferredCode = lateModule(() => import('../shell/deferredCode'));

/** For the forms that a landing screen opens, which are not in that screen's chunk. */
export const useDeferredCode = (isNeeded: boolean, onLoadError: () => void) =>
  useLateModule(deferredCode, isNeeded, onLoadError);
