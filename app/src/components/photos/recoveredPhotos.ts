import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { createStore, useStore } from 'zustand';
import { keptOnDevice } from '../../device/kept';
import { useGo } from '../../shell/go';
import type { Picture } from './encodePhoto';

/** The path of the screen that opened the picker. It is stored only while the picker is open. */
export const PICKER_ORIGIN = keptOnDevice('pickerOrigin', v.string());

/** Photos that were picked on the screen at `path` while Android restarted the app. */
export const recoveredPhotosStore = createStore<{ path: string; pictures: Picture[] } | null>(
  () => null,
);

/** Calls `onRecover` once, if the recovered photos were picked on the current screen. */
export function useRecoveredPhotos(onRecover: (pictures: Picture[]) => void) {
  const go = useGo();
  const recovered = useStore(recoveredPhotosStore);
  const handleRecover = useEffectEvent(onRecover);
  useEffect(() => {
    if (!recovered || recovered.path !== go.getPath()) return;
    recoveredPhotosStore.setState(null, true);
    handleRecover(recovered.pictures);
  }, [recovered, go]);
}
