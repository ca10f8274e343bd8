import { expect, test } from '../support/browser';
import { addPhotos, submitSearch } from '../support/interactions';
import { getButton, getField, getTabLink } from '../support/locators';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';
import { describeItem, publish, uploadedPhotos } from '../support/sellForm';

test('check 2: Publish', async ({ shop, open }) => {
  const page = await open('/sell', { as: await shop.member() });
  const title = `Trench coat ${unique()}`;
  await addPhotos(page, await Promise.all([photoFile(), photoFile(), photoFile()]));
  await describeItem(page, title);
  await expect(uploadedPhotos(page)).toHaveCount(3);
  await expect(page.getByText('₩98,000')).toBeVisible();
  await expect(page).toBeAccessible();

  const item = await shop.get('items', await publish(page));
  expect(item).toMatchObject({
    title,
    state: 'active',
    brand: 'Burberry',
    price: 100_000,
    shippingFee: 3_000,
  });
  expect(item.photoKeys).toHaveLength(3);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getField(page, 'Title')).toBeEmpty();
  await getTabLink(page, 'Search').click();
  await submitSearch(page, title);
  await expect(page.getByRole('button', { name: title }).first()).toBeVisible();
});

test('a draft survives a restart, with its photos’ order and its evidence', async ({
  shop,
  open,
}) => {
  const page = await open('/sell', { as: await shop.member() });
  await addPhotos(page, await Promise.all([photoFile(), photoFile()]));
  await describeItem(page, '버버리 트렌치코트');

  await page.getByRole('button', { name: 'Edit photo 2' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Receipt' }).click();
  await expect(sheet.getByText('Cover your name, card number and address')).toBeVisible();
  await expect(page).toBeAccessible();
  await sheet.getByRole('button', { name: 'Make cover' }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Measurements' }).click();
  await getField(page, 'Chest').fill('54.5');

  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue('버버리 트렌치코트');
  await expect(getField(page, 'Chest')).toHaveValue('54.5');
  await expect(uploadedPhotos(page)).toHaveCount(2);

  const { evidence, photoKeys, thumbnailKey } = await shop.get('items', await publish(page));
  expect(evidence).toMatchObject({
    measurements: { chest: 54.5 },
    markedPhotos: [{ key: photoKeys[0], mark: 'receipt' }],
  });
  expect(thumbnailKey).not.toBeNull();

  await page.goto('/sell');
  await expect(getField(page, 'Title')).toBeEmpty();
});

test('a publish whose answer is lost makes one item, with what was changed since', async ({
  shop,
  open,
  allowConsole,
}) => {
  allowConsole(/ERR_FAILED/);
  const seller = await shop.member();
  const page = await open('/sell', { as: seller });
  await addPhotos(page, await photoFile());
  await describeItem(page, 'Wool coat');
  await expect(uploadedPhotos(page)).toHaveCount(1);

  await page.route('**/items', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('isn’t answering');
  await getField(page, 'Price').fill('90000');
  await publish(page);

  expect(await shop.all('items', { sellerId: seller.id })).toMatchObject([{ price: 90_000 }]);
});

test('a seller edits a listing, is asked before losing a change, and deletes it', async ({
  shop,
  open,
}) => {
  const seller = await shop.member();
  const item = await shop.item(seller);
  const page = await open('/my/listings', { as: seller });
  const edit = page.getByRole('button', { name: `Edit ${item.title}` });
  const save = page.getByRole('button', { name: 'Save changes' });

  await edit.click();
  await getField(page, 'Price').fill('4.5만');
  await save.click();
  await expect(page.getByRole('alert')).toHaveText('Enter whole won in digits, such as 35,000.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await getField(page, 'Price').fill('45000');
  await page.getByRole('button', { name: 'Where it came from' }).click();
  await getField(page, 'Year bought').fill('2150');
  await page.getByRole('button', { name: 'Where it came from' }).click();
  await save.click();
  await expect(getField(page, 'Year bought')).toHaveAttribute('aria-invalid', 'true');
  await getField(page, 'Year bought').fill('2015');
  await save.click();
  await expect(page.getByRole('button', { name: '₩45,000' })).toBeVisible();

  await edit.click();
  await getField(page, 'Title').fill('An edit that deleting need not ask about');
  await page.getByRole('button', { name: 'Delete item' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete item' }).click();
  await expect(page.getByText('Nothing for sale')).toBeVisible();
});

test('with an order, only the description can change', async ({ shop, open }) => {
  const { item, seller } = await shop.order('paid');
  const page = await open(`/items/${item.id}/edit`, { as: seller });
  await getField(page, 'Description').fill('A spare button is in the pocket.');
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Delete item' })).toBeHidden();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Your changes are saved')).toBeVisible();
  expect(await shop.get('items', item.id)).toMatchObject({
    description: 'A spare button is in the pocket.',
    price: item.price,
  });
});

test('a refunded item is listed again as a copy, once', async ({ shop, open }) => {
  const { item, seller } = await shop.order('refunded');
  const page = await open('/my/listings', { as: seller });
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'List again' }).click();

  const copy = await shop.get('items', await publish(page));
  expect(copy).toMatchObject({ state: 'active', title: item.title, photoKeys: item.photoKeys });
  expect((await shop.get('items', item.id)).state).toBe('hidden');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'List again' }).click();
  await expect(page.getByText('You have already listed this again')).toBeVisible();
});
