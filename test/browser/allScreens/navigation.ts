import { expect, type Page } from '@playwright/test';
import { routes } from '../../../app/src/shell/routes';
import type { ScreenCase } from './screenCases';

export const getPath = ({ route, params = {} }: ScreenCase) =>
  `/${routes[route].path.replace(/:(\w+)/g, (_match, name) => params[name])}`;

export const getFirstMatch = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();

/** Spinners and skeletons are progress bars without a value. */
export const waitUntilLoaded = (page: Page) =>
  expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);

/** Navigates through the History API, which costs a fraction of a page load. */
export async function navigateToScreen(page: Page, screenCase: ScreenCase) {
  const path = getPath(screenCase);
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

  const { expectedText } = screenCase;
  const title = page.getByRole('heading', { level: 1 });
  await expect(expectedText ? getFirstMatch(page, expectedText) : title).toBeVisible();
  await waitUntilLoaded(page);
  await expect(page).toHaveURL(path);
}
