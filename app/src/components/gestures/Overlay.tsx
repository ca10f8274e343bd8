import { use, useEffect, useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayContext } from '../OverlayHost';
import { useAndroidBack } from '../useAndroidBack';
import { useAnnouncement } from '../useAnnouncement';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the `OverlayHost`, where they see the root's contexts but not the screen's.
 *
 * It is not a `Modal`, which would cover toasts. On iOS a `Modal` also fails to open while another
 * is closing, and blocks all touches if it unmounts under a picker or a second `Modal`.
 */
export function Overlay(props: OverlayProps) {
  const setOverlay = use(OverlayContext);
  if (!setOverlay) throw new Error('Overlay requires an OverlayHost ancestor');
  const id = useId();
  useLayoutEffect(() => setOverlay(id, <OverlayContent {...props} />), [setOverlay, id, props]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}

function OverlayContent({ label, onClose, children }: OverlayProps) {
  const container = useRef<View>(null);
  useAndroidBack(onClose);
  useAnnouncement(label);
  useEffect(() => {
    if (container.current) AccessibilityInfo.sendAccessibilityEvent(container.current, 'focus');
  }, []);

  return (
    <View
      ref={container}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </View>
  );
}
