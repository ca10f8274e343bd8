import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

/** The z-index of react-native-web's `Modal`. */
const MODAL_Z_INDEX = 9999;

/** A web sheet is a `Modal` outside the root element, so only another portal can draw above it. */
export function ToastLayer({ children }: { children: ReactNode }) {
  return createPortal(
    <View role="status" style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: MODAL_Z_INDEX + 1, pointerEvents: 'box-none' },
});
