import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The live region of the toasts. It follows the `OverlayHost`, and so draws above any sheet. */
export function ToastLayer({ children }: { children: ReactNode }) {
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
