import { useState } from 'react';
import { Failure } from '../../api';
import { lateModule } from '../../components/lateModule';
import { showError } from '../../components/toast';
import type { EditablePart } from './editor/Editor';

/** Most visitors came by a shared link, and never need the forms. */
const editor = lateModule(() => import('./editor/Editor'));

export type OnEdit = (part: EditablePart) => void;

export function useEditor() {
  const [part, setPart] = useState<EditablePart | null>(null);
  const loaded = editor.useModule();
  const open: OnEdit = (chosen) =>
    editor.load().then(
      () => setPart(chosen),
      (cause: unknown) => showError(new Failure('unreachable', cause)),
    );
  return { open, sheet: loaded && <loaded.Editor part={part} onClose={() => setPart(null)} /> };
}
