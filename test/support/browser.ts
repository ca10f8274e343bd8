import { portsAround } from '@danchu/dev/src/addresses';
import { PUSH_DENIED_KEY } from '@danchu/dev/src/app/push';
import type { Locale } from '@danchu/domain';
import { test as base, expect as baseExpect, type Page } from '@playwright/test';
import { findSeriousViolations } from './accessibility';
import { ConsoleMonitor } from './consoleMonitor';
import { ListenTargetTracker } from './listenTargets';
import { PagePool } from './pagePool';
import { createSessionEntry } from './sessions';
import { StackShop } from './stackShop';

interface OpenOptions {
  /** Who is signed in. Without it, no one is. */
  as?: { id: string };
  /** The device's language. */
  locale?: Locale;
  width?: number;
  push?: 'denied';
  /** Animations take a fifth of a test's CPU time, so a page asks for reduced motion by default. */
  animations?: boolean;
  /**
   * Bypasses the page pool. Set it for an empty HTTP cache, or before a change that
   * `PagePool.releasePage` cannot reset, such as `page.clock` or `addInitScript`.
   */
  newContext?: boolean;
}

interface Fixtures {
  shop: StackShop;
  /** Opens a path of the app on a device of its own. */
  open: (path: string, options?: OpenOptions) => Promise<Page>;
  /** Lets this test's pages log errors and warnings that match. Any other fails the test. */
  allowConsole: (pattern: RegExp) => void;
  consoleMonitor: ConsoleMonitor;
}

export const test = base.extend<Fixtures, { stack: StackShop; pagePool: PagePool }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide, { project }) => {
      const stack = new StackShop(portsAround(Number(new URL(project.use.baseURL!).port)));
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  pagePool: [({ browser }, provide) => provide(new PagePool(browser)), { scope: 'worker' }],

  shop: async ({ stack }, provide) => {
    await provide(stack);
    await stack.restore();
  },

  consoleMonitor: async ({ stack }, provide) => {
    const monitor = new ConsoleMonitor(stack.ports.functions);
    await provide(monitor);
    baseExpect(monitor.getUnexpectedLines(), 'The browser’s console stays clean').toEqual([]);
  },

  context: async ({ context, consoleMonitor }, provide) => {
    consoleMonitor.attach(context);
    await provide(context);
  },

  allowConsole: ({ consoleMonitor }, provide) =>
    provide((pattern) => consoleMonitor.allowPattern(pattern)),

  open: async ({ pagePool, stack, consoleMonitor, viewport }, provide) => {
    const teardowns: (() => Promise<void>)[] = [];

    await provide(async (path, options = {}) => {
      const { as, push, locale = 'en', width = viewport!.width, newContext = false } = options;
      const page = await (newContext ? pagePool.createPage(locale) : pagePool.acquirePage(locale));
      const listenTargets = new ListenTargetTracker(page);
      teardowns.push(async () => {
        consoleMonitor.detach(page.context());
        await (newContext ? page.context().close() : pagePool.releasePage(page, locale));
        await listenTargets.removeTargets();
      });

      const storageEntries = [];
      if (as) storageEntries.push(await createSessionEntry(stack.ports, as.id));
      if (push === 'denied') storageEntries.push({ name: PUSH_DENIED_KEY, value: '1' });
      await page.evaluate((entries) => {
        for (const { name, value } of entries) localStorage.setItem(name, value);
      }, storageEntries);

      await page.setViewportSize({ width, height: viewport!.height });
      await page.emulateMedia({ reducedMotion: options.animations ? 'no-preference' : 'reduce' });
      consoleMonitor.attach(page.context());
      await page.goto(path);
      return page;
    });

    for (const teardown of teardowns) await teardown();
  },
});

export const expect = baseExpect.extend({
  /** axe finds nothing serious or critical, once whatever is fading in has arrived. */
  async toBeAccessible(page: Page) {
    await baseExpect
      .poll(() => findSeriousViolations(page), 'axe finds nothing serious')
      .toEqual([]);
    return { pass: true, message: () => 'axe found nothing serious' };
  },
});
