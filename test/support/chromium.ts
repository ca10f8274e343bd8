import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

/** The headless shell has no browser UI, which saves a tenth of a test's CPU time. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const found = process.env.CHROMIUM_PATH ?? onPath;
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** Each of these starts a renderer process for every window, even in headless mode. */
const BROWSER_UI_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Chromium reads only the last `--disable-features`, so it has to repeat Playwright's defaults. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    '--no-first-run',
    // The headless shell otherwise rounds each glyph's width, so text wraps unlike on a phone.
    '--font-render-hinting=none',
    `--disable-features=${[...BROWSER_UI_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
  ],
};

/** What every Playwright config here starts from. */
export const onPhoneScreen = {
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Seoul, so that a time shown in the device's zone is noticed.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
} satisfies PlaywrightTestConfig;
