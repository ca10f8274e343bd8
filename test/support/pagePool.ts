import type { Locale } from '@danchu/domain';
import type { Browser, Page } from '@playwright/test';

const DEVICE_LOCALES = { en: 'en-US', ko: 'ko-KR' };

/** A file of every Expo export: a document on the app's origin that runs no app code. */
const IDLE_PATH = '/metadata.json';

/**
 * Reuses pages between the tests of one worker, each in its own browser context. A new context has
 * no HTTP cache and no compiled code, which doubles the CPU time of a page load.
 */
export class PagePool {
  private readonly idlePages: Record<Locale, Page[]> = { en: [], ko: [] };

  constructor(private readonly browser: Browser) {}

  async createPage(locale: Locale): Promise<Page> {
    const context = await this.browser.newContext({ locale: DEVICE_LOCALES[locale] });
    const page = await context.newPage();
    await page.goto(IDLE_PATH);
    return page;
  }

  async acquirePage(locale: Locale): Promise<Page> {
    return this.idlePages[locale].pop() ?? this.createPage(locale);
  }

  /** Resets routes, offline mode, permissions, popups and web storage. */
  async releasePage(page: Page, locale: Locale) {
    const context = page.context();
    if (page.isClosed()) return context.close();

    for (const popup of context.pages().filter((other) => other !== page)) await popup.close();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await context.clearPermissions();
    await page.goto(IDLE_PATH);
    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    this.idlePages[locale].push(page);
  }
}
