import type { MediaStore } from '@danchu/app/src/integrations/mediaStore';
import { mediaKeyField, uploaderOf } from '@danchu/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { photoFile } from '../support/photos';

interface MediaUnderTest {
  /** The store as a new, signed-in member's app holds it. */
  signedIn(): Promise<{ uid: string; store: MediaStore }>;
  signedOut: MediaStore;
}

const asFile = (bytes: Buffer) =>
  ({ uri: `data:image/jpeg;base64,${bytes.toString('base64')}`, mimeType: 'image/jpeg' }) as const;

const photo = async () => (await photoFile()).buffer;

export function mediaStoreContract({ signedIn, signedOut }: MediaUnderTest) {
  test('each upload gets a long key of its own under the uploader, and anyone can fetch it', async () => {
    const { uid, store } = await signedIn();
    const bytes = await photo();
    const key = v.parse(mediaKeyField, await store.upload(asFile(bytes)));
    expect(uploaderOf(key)).toBe(uid);
    expect(key.length - uid.length).toBeGreaterThan(20);
    expect(await store.upload(asFile(bytes))).not.toBe(key);

    const response = await fetch(signedOut.urlFor(key));
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
  });

  test('refuses the signed-out, what is no JPEG or PNG, and 5 MB', async () => {
    const { store } = await signedIn();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const heavy = Buffer.concat([await photo()], 5 * 1024 * 1024);
    await expect(signedOut.upload(asFile(await photo()))).rejects.toThrow();
    for (const bytes of [Buffer.of(), Buffer.from('a letter'), Buffer.from(svg), heavy]) {
      await expect(store.upload(asFile(bytes))).rejects.toThrow();
    }
  });

  test('only the uploader removes a picture, and may do so twice', async () => {
    const [{ store }, stranger] = await Promise.all([signedIn(), signedIn()]);
    const key = await store.upload(asFile(await photo()));
    const isServed = async () => (await fetch(store.urlFor(key), { method: 'HEAD' })).ok;

    await expect(stranger.store.remove(key)).rejects.toThrow();
    expect(await isServed()).toBe(true);
    await store.remove(key);
    await store.remove(key);
    expect(await isServed()).toBe(false);
  });
}
