import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerMediaStore } from '@danchu/functions/integrations/mediaStore';

export const getMediaDirectory = (dataDirectory: string) => join(dataDirectory, 'media');

/** Works on the stand-in server's files directly, so that no HTTP route lists them. */
export function createServerMediaStore(dataDirectory: string): ServerMediaStore {
  const mediaDirectory = getMediaDirectory(dataDirectory);
  return {
    async listKeys(uploaderId) {
      const directory = join(mediaDirectory, uploaderId);
      const fileNames = existsSync(directory) ? await readdir(directory) : [];
      return fileNames.map((fileName) => `${uploaderId}/${fileName}`);
    },
    remove: (key) => rm(join(mediaDirectory, key), { force: true }),
  };
}
