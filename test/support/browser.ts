import AxeBuilder from '@axe-core/playwright';
import { portsAround, urlOf } from '@danchu/dev/src/addresses';
import { PUSH_DENIED_KEY } from '@danchu/dev/src/app/push';
import type { Locale } from '@danchu/domain';
import {
  test as base,
  expect as baseExpect,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { createSessionEntry } from './sessions';
import { StackShop } from './stackShop';

interface OpenOptions {
  /** Who is signed in. Without it, no one is. */
  as?: { id: string };
  /** The device's language. */
  locale?: Locale;
  width?: number;
  push?: 'denied';
}

interface Fixtures {
  shop: StackShop;
  /** Opens a path of the app on a device of its own. */
  open: (path: string, options?: OpenOptions) => Promise<Page>;
  /** Lets this test's pages log errors and warnings that match. Any other fails the test. */
  allowConsole: (pattern: RegExp) => void;
  consoleCheck: { watch: (context: BrowserContext) => void; allowed: RegExp[] };
}

const DEVICE_LOCALES = { en: 'en-US', ko: 'ko-KR' };

/** Chromium itself logs every 4xx, which is how a call is refused. */
const isRefusedCall = (message: ConsoleMessage, functionsPort: number) =>
  /^Failed to load resource: .* status of 4\d\d/.test(message.text()) &&
  message.location().url.includes(`:${functionsPort}/`);

export const test = base.extend<Fixtures, { stack: StackShop }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide, { project }) => {
      const stack = new StackShop(portsAround(Number(new URL(project.use.baseURL!).port)));
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  shop: async ({ stack }, provide) => {
    await provide(stack);
    await stack.restore();
  },

  consoleCheck: async ({ stack }, provide) => {
    const lines: string[] = [];
    const allowed: RegExp[] = [];
    function watch(context: BrowserContext) {
      context.on('weberror', (uncaught) => lines.push(`Uncaught ${uncaught.error().stack}`));
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        if (isRefusedCall(message, stack.ports.functions)) return;
        lines.push(`${message.text()} (${message.location().url.split('?')[0]})`);
      });
    }
    await provide({ watch, allowed });
    const unexpected = lines.filter((line) => !allowed.some((pattern) => pattern.test(line)));
    baseExpect(unexpected, 'The browser’s console stays clean').toEqual([]);
  },

  context: async ({ context, consoleCheck }, provide) => {
    consoleCheck.watch(context);
    await provide(context);
  },

  allowConsole: ({ consoleCheck }, provide) =>
    provide((pattern) => void consoleCheck.allowed.push(pattern)),

  open: async ({ browser, stack, consoleCheck, viewport }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (path, { as, push, locale = 'en', width = viewport!.width } = {}) => {
      const localStorage = [];
      if (as) localStorage.push(await createSessionEntry(stack.ports, as.id));
      if (push === 'denied') localStorage.push({ name: PUSH_DENIED_KEY, value: '1' });
      const context = await browser.newContext({
        locale: DEVICE_LOCALES[locale],
        viewport: { width, height: viewport!.height },
        storageState: { cookies: [], origins: [{ origin: urlOf(stack.ports.app), localStorage }] },
      });
      contexts.push(context);
      consoleCheck.watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.removeAllListeners('console').close();
  },
});

export const expect = baseExpect.extend({
  /** axe finds nothing serious or critical, once whatever is fading in has arrived. */
  async toBeAccessible(page: Page) {
    async function problems() {
      const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
      const { violations } = await axe.setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
        );
    }
    await baseExpect.poll(problems, 'axe finds nothing serious').toEqual([]);
    return { pass: true, message: () => 'axe found nothing serious' };
  },
});
