import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { mediaKeyField, uploaderOf } from '@danchu/domain';
import sharp from 'sharp';
import * as v from 'valibot';
import { HttpError } from '../httpError';
import { getMediaDirectory } from './serverMediaStore';

export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;
const EXTENSIONS: Record<string, string> = { jpeg: 'jpg', png: 'png' };

/** Pictures on disk, each under `<uploader's uid>/<random name>`. */
export class MediaFiles {
  readonly folder: string;

  constructor(dataFolder: string) {
    this.folder = getMediaDirectory(dataFolder);
  }

  async save(uid: string, picture: Buffer): Promise<string> {
    if (picture.length >= MAX_MEDIA_BYTES) throw new HttpError(413, 'A picture is under 5 MB.');
    const extension = EXTENSIONS[await formatOf(picture)];
    if (!extension) throw new HttpError(415, 'A picture is a JPEG or a PNG.');

    const key = `${uid}/${randomBytes(16).toString('hex')}.${extension}`;
    const file = this.fileOf(key);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, picture);
    return key;
  }

  async remove(uid: string, key: string) {
    if (uploaderOf(key) !== uid) throw new HttpError(403, 'Only its uploader removes a picture.');
    await rm(this.fileOf(key), { force: true });
  }

  removeAll() {
    return rm(this.folder, { recursive: true, force: true });
  }

  private fileOf(key: string) {
    if (!v.is(mediaKeyField, key)) throw new HttpError(400, 'That is no media key.');
    return join(this.folder, key);
  }
}

/** Goes by the bytes, whatever the request calls them. */
async function formatOf(picture: Buffer): Promise<string> {
  try {
    return (await sharp(picture).metadata()).format;
  } catch {
    return 'unreadable';
  }
}
