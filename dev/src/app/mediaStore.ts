import type { MediaFile, MediaStore, UploadOptions } from '@danchu/app/src/integrations/mediaStore';
import { request } from '../request';

export interface Upload extends UploadOptions {
  url: string;
  authorization: string;
  file: MediaFile;
}

/** A device's own copies of what it uploaded. */
export interface Copies {
  keep(key: string, file: MediaFile): Promise<void>;
  uriOf(key: string): string | undefined;
  drop(key: string): void;
}

interface Surroundings {
  serverUrl: string;
  idToken(): Promise<string | null>;
  send(upload: Upload): Promise<{ key: string }>;
  copies?: Copies;
}

/** Pictures on the stand-in server. */
export function standInMediaStore({ serverUrl, idToken, send, copies }: Surroundings): MediaStore {
  const url = `${serverUrl}/media`;
  const bearer = async () => ({ authorization: `Bearer ${await idToken()}` });
  return {
    async upload(file, options) {
      const { key } = await send({ url, file, ...options, ...(await bearer()) });
      await copies?.keep(key, file);
      return key;
    },
    urlFor: (key) => copies?.uriOf(key) ?? `${url}/${key}`,
    async remove(key) {
      await request(`${url}/${key}`, { method: 'DELETE', headers: await bearer() });
      copies?.drop(key);
    },
  };
}
