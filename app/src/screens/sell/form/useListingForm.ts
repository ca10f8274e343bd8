import { listingSchema, Refusal, type Listing } from '@danchu/domain';
import { useRef } from 'react';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { uploadThumbnail } from '../../../components/photos/uploads';
import { useServices } from '../../../integrations/services';
import type { ListingValues, Unfinished } from './values';

interface Options {
  start: Unfinished;
  /** The listing being edited, whose thumbnail stays while its cover does. */
  stored?: Listing;
  onSave: (listing: ListingValues) => Promise<void>;
}

/** The listing form. It makes the thumbnail only on saving, when the cover is settled. */
export function useListingForm({ start, stored, onSave }: Options) {
  const { media } = useServices();
  const thumbnail = useRef({ coverKey: stored?.photoKeys[0], key: stored?.thumbnailKey });

  return useSchemaForm({
    schema: listingSchema,
    defaultValues: start,
    async onSubmit(listing) {
      const [coverKey] = listing.photoKeys;
      if (coverKey && coverKey !== thumbnail.current.coverKey) {
        if (!media) throw new Refusal('media_not_connected');
        thumbnail.current = { coverKey, key: await uploadThumbnail(media, coverKey) };
      }
      await onSave({ ...listing, thumbnailKey: thumbnail.current.key });
    },
  });
}
