import { useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useServices } from '../../integrations/services';

/** The uploads made since a form was last submitted. No document can name them, so they are safe to delete. */
export function useUnsavedUploads<Typed extends FieldValues>(control: Control<Typed>) {
  const { media } = useServices();
  const { isSubmitting, submitCount } = useFormState({ control });
  const [unsaved] = useState(() => new Set<string>());
  useEffect(() => unsaved.clear(), [unsaved, isSubmitting, submitCount]);

  return {
    add: (key: string) => unsaved.add(key),
    deleteAllBut(keptKeys: string[]) {
      for (const key of unsaved) {
        if (keptKeys.includes(key)) continue;
        unsaved.delete(key);
        // A file that is left behind costs only storage.
        media?.remove(key).catch(() => undefined);
      }
    },
  };
}
