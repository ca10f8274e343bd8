import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { Failure } from '../api/failure';
import { useIsFocused } from '../shell/screenContext';
import { lateModule } from './lateModule';
import { showError } from './toast';

const gestures = lateModule(() => import('./gestures'));

export const loadGestures = gestures.load;

/** The overlays that need Reanimated and gestures, once one is open and their code has arrived. */
export function useGestureParts(open: boolean, onClose: () => void) {
  const parts = gestures.useModule();
  const isFocused = useIsFocused();
  const giveUp = useEffectEvent((cause: unknown) => {
    showError(new Failure('unreachable', cause));
    onClose();
  });

  useEffect(() => {
    if (!open) return;
    Keyboard.dismiss();
    loadGestures().catch((cause) => giveUp(cause));
  }, [open]);

  return open && isFocused ? parts : undefined;
}
