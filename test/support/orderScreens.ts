import { expect, type Locator, type Page } from '@playwright/test';
import type { Marketplace, Member } from './marketplace';
import { ADDRESS, unique } from './samples';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Text on the screen in front. Screens under it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function withAddress(shop: Marketplace, member: Member) {
  await shop.insert('addresses', [
    { ...ADDRESS, id: unique(), userId: member.id, isDefault: true },
  ]);
  return member;
}

/** Taps a button, then the one in the sheet that asks about it. */
export async function tapAndConfirm(page: Page, name: string, confirmation = name) {
  await button(page, name).click();
  await button(page.getByRole('dialog'), confirmation).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function select(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}`)).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
