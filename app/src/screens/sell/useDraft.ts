import { useMemo } from 'react';
import * as v from 'valibot';
import { keptOnDevice, useKept } from '../../device/kept';
import { unfinishedSchema } from './form/values';

const draftSchema = v.object({
  /** The item's id, chosen ahead so that publishing twice makes one item. */
  id: v.string(),
  /** Publish was called, and may have gone through even though no answer came. */
  wasSent: v.boolean(),
  values: unfinishedSchema,
});

export type Draft = v.InferOutput<typeof draftSchema>;

export const useDraft = (name: string) =>
  useKept(useMemo(() => keptOnDevice(`listingDraft/${name}`, draftSchema), [name]));
