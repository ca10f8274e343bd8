import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../support/browser';
import { addPhotos } from '../support/interactions';
import { getButton, getField } from '../support/locators';
import { photoFile } from '../support/photos';
import { describeItem, publish, uploadedPhotos } from '../support/sellForm';
import type { StackShop } from '../support/stackShop';

const smallPhotos = (count: number) =>
  Promise.all(Array.from({ length: count }, () => photoFile({ width: 90, height: 120 })));

async function stored(page: Page, shop: StackShop, key: string | null) {
  const response = await page.request.get(`http://127.0.0.1:${shop.ports.standIns}/media/${key}`);
  const picture = sharp(await response.body());
  const [red, , blue, alpha] = await picture.clone().ensureAlpha().raw().toBuffer();
  return { ...(await picture.metadata()), topLeft: { isRed: red > 200 && blue < 50, alpha } };
}

test('check 3: Photo limit', async ({ shop, open }) => {
  const page = await open('/sell', { as: await shop.member() });
  await addPhotos(page, await smallPhotos(10));
  await expect(uploadedPhotos(page)).toHaveCount(10);
  await page.getByRole('button', { name: 'Add photos' }).click();
  await expect(page.getByRole('alert')).toHaveText('You can add up to 10 photos.');

  await page.getByRole('button', { name: 'Remove photo 10' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await addPhotos(page, await smallPhotos(2));
  await expect(page.getByRole('alert')).toHaveText('You can add up to 10 photos.');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(10);
});

test('a failed upload holds Publish back until that photo is retried', async ({
  shop,
  open,
  allowConsole,
}) => {
  allowConsole(/ERR_FAILED/);
  const page = await open('/sell', { as: await shop.member() });
  await describeItem(page, 'Wool coat');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await addPhotos(page, await smallPhotos(2));
  await expect(uploadedPhotos(page)).toHaveCount(1);

  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText(
    'A photo didn’t upload. Try it again or remove it.',
  );
  await page.getByRole('button', { name: /Upload photo \d again/ }).click();
  await expect(uploadedPhotos(page)).toHaveCount(2);

  expect((await shop.get('items', await publish(page))).photoKeys).toHaveLength(2);
});

test('a file that is no picture gets a message and costs none of the form', async ({
  shop,
  open,
}) => {
  const page = await open('/sell', { as: await shop.member() });
  await getField(page, 'Title').fill('Wool coat');
  const buffer = Buffer.from('Not a picture');

  await addPhotos(page, { name: 'notes.txt', mimeType: 'text/plain', buffer });
  await expect(page.getByRole('alert')).toContainText('That file is not a picture');
  await addPhotos(page, [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer },
    await photoFile(),
  ]);
  await expect(uploadedPhotos(page)).toHaveCount(1);
  await expect(page.getByRole('alert')).toContainText('That file is not a picture');
  await expect(getField(page, 'Title')).toHaveValue('Wool coat');
});

test('a camera photo is stored upright at 1500×2000 without EXIF, and a cut-out as it is', async ({
  shop,
  open,
}) => {
  const block = (width: number, height: number, background: string) => ({
    create: { width, height, channels: 4 as const, background },
  });
  // Orientation 6 turns the sensor's bottom left corner into the top left.
  const camera = await sharp(block(4032, 3024, 'blue'))
    .composite([{ input: block(800, 800, 'red'), gravity: 'southwest' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1' } })
    .jpeg()
    .toBuffer();
  const cutOut = await sharp(block(300, 200, 'transparent'))
    .png()
    .toBuffer();

  const page = await open('/sell', { as: await shop.member() });
  await describeItem(page, 'Wool coat');
  await addPhotos(page, [
    { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: camera },
    { name: 'cut-out.png', mimeType: 'image/png', buffer: cutOut },
  ]);
  await expect(uploadedPhotos(page)).toHaveCount(2);
  const { photoKeys, thumbnailKey } = await shop.get('items', await publish(page));

  const [photo, small, thumbnail] = await Promise.all(
    [...photoKeys, thumbnailKey].map((key) => stored(page, shop, key)),
  );
  expect(photo).toMatchObject({
    format: 'jpeg',
    width: 1500,
    height: 2000,
    topLeft: { isRed: true },
  });
  expect(photo.exif).toBeUndefined();
  expect(thumbnail).toMatchObject({ width: 510, height: 680, topLeft: { isRed: true } });
  expect(small).toMatchObject({ width: 300, height: 200, topLeft: { alpha: 0 } });
});
