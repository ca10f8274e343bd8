import { expect, type FileChooser, type Page } from '@playwright/test';

export async function addPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await chooser).setFiles(files);
}

export const uploadedPhotos = (page: Page) =>
  page.getByRole('button', { name: /^Edit photo \d+$/ });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills in every field that a listing must have, but for its photos. */
export async function describeItem(page: Page, title: string) {
  await page.getByRole('radio', { name: 'Luxury' }).click();
  await field(page, 'Title').fill(title);
  await field(page, 'Brand').fill('버버');
  await page.getByRole('button', { name: 'Burberry' }).click();
  await field(page, 'Size').fill('M');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await field(page, 'Price').fill('100,000원');
}

/** Returns the id of the item, whose page then shows. */
export async function publish(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page).toHaveURL(/\/items\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}
