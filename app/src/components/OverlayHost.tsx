import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Adds or updates the overlay with this `id`. A null `content` removes it. */
type SetOverlay = (id: string, content: ReactNode) => void;

export const OverlayContext = createContext<SetOverlay | null>(null);

/** Stacks the open overlays above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState(() => new Map<string, ReactNode>());
  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays((previous) => {
      const next = new Map(previous);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  // Without `collapsable={false}`, each change of `aria-hidden` would reparent the native views.
  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.base}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ base: { flex: 1 } });
