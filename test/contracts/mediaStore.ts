import type { MediaStore } from '@danchu/app/src/integrations/mediaStore';
import { mediaKeyField, uploaderOf } from '@danchu/domain';
import type { ServerMediaStore } from '@danchu/functions/integrations/mediaStore';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { photoFile } from '../support/photos';

interface MediaUnderTest {
  /** The store as a new, signed-in member's app holds it. */
  signedIn(): Promise<{ uid: string; store: MediaStore }>;
  signedOut: MediaStore;
  /** The server's half of the same store. Its tests are left out if it is not given. */
  server?: ServerMediaStore;
}

const asFile = (bytes: Buffer) =>
  ({ uri: `data:image/jpeg;base64,${bytes.toString('base64')}`, mimeType: 'image/jpeg' }) as const;

const photo = async () => (await photoFile()).buffer;

export function mediaStoreContract({ signedIn, signedOut, server }: MediaUnderTest) {
  const isServed = async (key: string) =>
    (await fetch(signedOut.urlFor(key), { method: 'HEAD' })).ok;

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

    await expect(stranger.store.remove(key)).rejects.toThrow();
    expect(await isServed(key)).toBe(true);
    await store.remove(key);
    await store.remove(key);
    expect(await isServed(key)).toBe(false);
  });

  if (!server) return;

  test('the server lists the keys of one uploader only', async () => {
    const [{ uid, store }, stranger] = await Promise.all([signedIn(), signedIn()]);
    const file = asFile(await photo());
    const keys = [await store.upload(file), await store.upload(file)];

    expect((await server.listKeys(uid)).toSorted()).toEqual(keys.toSorted());
    expect(await server.listKeys(stranger.uid)).toEqual([]);
    expect(await server.listKeys(uid.slice(0, -1))).toEqual([]);
  });

  test('the server removes one picture of any member, and may do so twice', async () => {
    const { store } = await signedIn();
    const file = asFile(await photo());
    const [removedKey, keptKey] = [await store.upload(file), await store.upload(file)];

    await server.remove(removedKey);
    await server.remove(removedKey);
    expect(await isServed(removedKey)).toBe(false);
    expect(await isServed(keptKey)).toBe(true);
  });
}
