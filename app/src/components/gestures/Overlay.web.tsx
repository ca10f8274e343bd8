import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { OverlayProps } from './Overlay';

/** react-native-web's `Modal` traps the focus and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <SafeAreaProvider>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
