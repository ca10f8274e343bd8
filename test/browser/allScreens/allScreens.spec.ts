import { LOCALES, type Locale } from '@danchu/domain';
import type { Page } from '@playwright/test';
import { ROUTE_NAMES } from '../../../app/src/shell/routes';
import { expect, test } from '../../support/browser';
import { getButton } from '../../support/locators';
import { findOverflowingContent, findRawValues, findSplitNumbers } from './defects';
import { createFixture, type Fixture } from './fixture';
import { getFirstMatch, getPath, navigateToScreen, waitUntilLoaded } from './navigation';
import { getScreenCases, ROLES } from './screenCases';

const NARROWEST_WIDTH = 320;

async function expectNoDefects(page: Page, locale: Locale) {
  await expect.soft.poll(() => findOverflowingContent(page), 'No horizontal overflow').toEqual([]);
  expect.soft(await findRawValues(page), 'No raw keys or values').toEqual([]);
  expect.soft(await findSplitNumbers(page), 'No number split across lines').toEqual([]);
  // Roles, labels and colours do not depend on the locale, and axe is the slowest check.
  if (locale === 'ko') await expect.soft(page).toBeAccessible();
}

test.describe('all screens, with the longest values', { tag: '@alone' }, () => {
  test.describe.configure({ mode: 'default' });
  let fixture: Fixture;

  test.beforeAll(async ({ stack }) => {
    await stack.empty();
    fixture = await createFixture(stack);
  });

  test('every route has a case in screenCases.ts', () => {
    const screenCases = Object.values(getScreenCases(fixture)).flat();
    expect(new Set(screenCases.map(({ route }) => route))).toEqual(new Set(ROUTE_NAMES));
  });

  for (const locale of LOCALES) {
    for (const role of ROLES) {
      test(`${role} screens have no defects at 320 px (${locale})`, async ({ open }) => {
        test.slow();
        const screenCases = getScreenCases(fixture)[role];
        const page = await open(getPath(screenCases[0]), {
          as: role === 'visitor' ? undefined : fixture[role],
          locale,
          width: NARROWEST_WIDTH,
        });

        for (const screenCase of screenCases) {
          await test.step(screenCase.route, async () => {
            await navigateToScreen(page, screenCase);
            await expectNoDefects(page, locale);
          });

          if (!screenCase.hasDetailView) continue;
          await test.step(`${screenCase.route} detail view`, async () => {
            await getFirstMatch(page, screenCase.expectedText!).click();
            await waitUntilLoaded(page);
            await expectNoDefects(page, locale);
            await getButton(page, /^(Back|뒤로)$/).click();
          });
        }
      });
    }
  }
});
