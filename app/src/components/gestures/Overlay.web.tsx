import { useId, useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import type { OverlayProps } from './Overlay';

/** The open overlays, topmost last. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsCovered(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));
}

/**
 * react-native-web's `Modal` traps the focus and closes on Escape. Under a second `Modal` it loses
 * its role but stays in the accessibility tree, so it is hidden here.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} aria-hidden={useIsCovered()} onRequestClose={onClose}>
      <SafeAreaProvider>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
