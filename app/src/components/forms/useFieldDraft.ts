import { idOf } from '@danchu/domain';
import { useEffect } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { useMyId } from '../../session';

const drafts = new Map<string, unknown>();

/**
 * Restores the field `name` when the same member opens the form `formId` again, until the app exits.
 * It is for a form inside a larger screen, which can unmount it without any navigation.
 */
export function useFieldDraft<Values extends FieldValues>(
  { getValues, setValue }: UseFormReturn<Values>,
  name: Path<Values>,
  formId: string,
) {
  const key = idOf(useMyId() ?? '', formId, name);
  useEffect(() => {
    if (drafts.has(key)) setValue(name, drafts.get(key) as PathValue<Values, Path<Values>>);
    return () => void drafts.set(key, getValues(name));
  }, [key, name, getValues, setValue]);
}
