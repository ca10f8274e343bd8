import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useIsFocused } from '../shell/screenContext';
import { lateModule } from './lateModule';
import { useLateModule } from './useLateModule';

const gestures = lateModule(() => import('./gestures'));

export const loadGestures = gestures.load;

/** The overlays that need Reanimated and gestures, once one is open and their code has arrived. */
export function useGestureParts(open: boolean, onClose: () => void) {
  const parts = useLateModule(gestures, open, onClose);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (open) Keyboard.dismiss();
  }, [open]);

  return open && isFocused ? parts : undefined;
}
