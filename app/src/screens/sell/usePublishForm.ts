import { useCallback, useEffect, useRef } from 'react';
import * as v from 'valibot';
import { call, refresh } from '../../api';
import { useListingForm } from './form/useListingForm';
import { unfinishedSchema, type ListingValues } from './form/values';
import type { Draft } from './useDraft';

interface Options {
  draft: Draft;
  marketId?: string;
  onKeep: (draft: Draft) => void;
  onPublished: (listing: ListingValues) => void;
}

/** The listing form, kept on the device at every change and published on submit. */
export function usePublishForm({ draft, marketId, onKeep, onPublished }: Options) {
  const { id } = draft;
  const wasSent = useRef(draft.wasSent);
  const keep = useCallback(
    (values: ListingValues) =>
      onKeep({ id, wasSent: wasSent.current, values: v.parse(unfinishedSchema, values) }),
    [id, onKeep],
  );

  const form = useListingForm({
    start: draft.values,
    async onSave(listing) {
      const isRetry = wasSent.current;
      wasSent.current = true;
      keep(listing);
      await call('items', 'publish', { id, marketId, ...listing });
      // If the earlier try went through, it lacks whatever was changed since.
      if (isRetry) await call('items', 'edit', { itemId: id, ...listing });
      void refresh('items');
      onPublished(listing);
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && keep(values),
      }),
    [subscribe, keep],
  );

  return form;
}
