import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Clicks the button `name`, then the button `confirmation` in the dialog that it opens. */
export async function tapAndConfirm(page: Page, name: string, confirmation = name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), confirmation).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function selectOption(page: Page, fieldLabel: string, option: string) {
  await getButton(page, new RegExp(`^${fieldLabel}`)).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Clicks `trigger`, and gives `files` to the file chooser that it opens. */
export async function chooseFiles(trigger: Locator, files: Files) {
  const chooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(files);
}

export const addPhotos = (page: Page, files: Files) =>
  chooseFiles(page.getByRole('button', { name: 'Add photos' }), files);

export async function submitSearch(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}
