import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';

export const uploadedPhotos = (page: Page) =>
  page.getByRole('button', { name: /^Edit photo \d+$/ });

/** Fills in every field that a listing must have, but for its photos. */
export async function describeItem(page: Page, title: string) {
  await page.getByRole('radio', { name: 'Luxury' }).click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Brand').fill('버버');
  await page.getByRole('button', { name: 'Burberry' }).click();
  await getField(page, 'Size').fill('M');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await getField(page, 'Price').fill('100,000원');
}

/** Returns the id of the item, whose page then shows. */
export async function publish(page: Page): Promise<string> {
  await getButton(page, 'Publish').click();
  await expect(page).toHaveURL(/\/items\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}
