import type { ReactNode } from 'react';
import { useGestureParts } from './useGestureParts';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view under the scrolling body. */
  footer?: ReactNode;
  /** False while there is typed text: a stray tap or swipe then leaves it open. */
  dismissible?: boolean;
  children?: ReactNode;
}

/** Its children are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  const parts = useGestureParts(props.open, props.onClose);
  return parts ? <parts.SheetPanel {...props} /> : null;
}
