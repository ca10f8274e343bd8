import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The platform's modal holds the focus and answers Android's Back and Escape. Unlike a portal it
 * renders with its parent, so Hangul composes correctly in a field whose state lives outside it.
 */
export function Overlay({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
