import { useGestureParts } from './useGestureParts';

export interface PhotoViewerProps {
  photoKeys: readonly string[];
  /** The photo to open on, or null while closed. */
  index: number | null;
  onClose: () => void;
  captionOf?: (key: string) => string | undefined;
}

/** Photos on the whole screen, to swipe through and zoom into. */
export function PhotoViewer(props: PhotoViewerProps) {
  const parts = useGestureParts(props.index !== null, props.onClose);
  return parts ? <parts.ViewerPanel {...props} /> : null;
}
