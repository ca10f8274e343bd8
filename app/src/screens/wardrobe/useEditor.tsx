import { useState } from 'react';
import { useDeferredCode } from '../../components/useLateModule';
import type { EditablePart } from './editor/Editor';

export type OnEdit = (part: EditablePart) => void;

export function useEditor() {
  const [part, setPart] = useState<EditablePart | null>(null);
  const open: OnEdit = setPart;
  const close = () => setPart(null);
  const deferred = useDeferredCode(part !== null, close);
  return { open, sheet: deferred && <deferred.Editor part={part} onClose={close} /> };
}
