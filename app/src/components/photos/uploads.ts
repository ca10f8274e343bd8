import type { MediaStore, UploadOptions } from '../../integrations/mediaStore';
import { encodeThumbnail, measure, type EncodedPhoto } from './encodePhoto';

/** What this device has uploaded since the app started, so that none of it is fetched back. */
const sent = new Map<string, EncodedPhoto>();

export const localCopyOf = (key: string): EncodedPhoto | undefined => sent.get(key);

export async function uploadPhoto(media: MediaStore, photo: EncodedPhoto, options: UploadOptions) {
  const key = await media.upload(photo, options);
  sent.set(key, photo);
  return key;
}

/** Stores a tile-sized copy of an uploaded photo, and returns its key. */
export async function uploadThumbnail(media: MediaStore, key: string): Promise<string> {
  const picture = localCopyOf(key) ?? (await measure(media.urlFor(key)));
  return media.upload(await encodeThumbnail(picture));
}

const PENDING = 'pending:';
let pendingCount = 0;

/** Holds a photo's place in a form until it has a key. No schema takes it, so no form submits early. */
export const newPendingKey = (): string => PENDING + ++pendingCount;

export const isPending = (key: string): boolean => key.startsWith(PENDING);
