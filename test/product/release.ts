import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { API_KEY, LOOPBACK, PROJECT_ID, urlOf } from '@danchu/dev/src/addresses';
import { startEmulators } from '@danchu/dev/src/runner/emulators';
import { expo, serveWebBuild } from '@danchu/dev/src/runner/expo';
import { ROOT, workFolderOf } from '@danchu/dev/src/runner/folders';
import { pointAtEmulators } from '@danchu/dev/src/runner/loopback';
import { scratchPlace } from '@danchu/dev/src/runner/places';
import { Processes } from '@danchu/dev/src/runner/processes';
import { productPorts as ports } from '../support/ports';

export const BUILT_FUNCTIONS = join(ROOT, 'functions/dist');
export const EXPORTED_APP = join(ROOT, 'app/.cache/export');

const appSettings = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_WEB_URL: urlOf(ports.app),
  EXPO_PUBLIC_TERMS_URL: `${urlOf(ports.app)}/terms`,
  EXPO_PUBLIC_PRIVACY_URL: `${urlOf(ports.app)}/privacy`,
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@danchu.example',
  EXPO_PUBLIC_EMULATOR_HOST: LOOPBACK,
  EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(ports.auth),
  EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(ports.firestore),
  EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(ports.functions),
};

async function exportApp(processes: Processes) {
  // Metro caches modules with their settings filled in, so no real build may share this cache.
  const TMPDIR = join(ROOT, '.cache/metro-release');
  await mkdir(TMPDIR, { recursive: true });
  const flags = [
    '--platform=all',
    '--no-bytecode',
    // Minifying is slow, and the browser tests already run on a minified export.
    '--no-minify',
    '--source-maps',
    `--output-dir=${EXPORTED_APP}`,
  ];
  await processes.run(expo(join(ROOT, 'app'), ['export', ...flags], { ...appSettings, TMPDIR }));
}

async function startBuiltFunctions(processes: Processes) {
  await processes.run({ name: 'The build', command: ['npm', 'run', 'build:functions'], cwd: ROOT });
  const directory = join(workFolderOf(ports), 'functions');
  const settings = `WEB_URL=${urlOf(ports.app)}\nMAIL_FROM=no-reply@danchu.example`;
  await cp(BUILT_FUNCTIONS, directory, { recursive: true });
  await writeFile(join(directory, '.env'), settings);
  // The emulator reads secrets from this file instead of calling Secret Manager.
  await writeFile(join(directory, '.secret.local'), `SMTP_URL=smtp://${LOOPBACK}:${ports.smtp}`);
  await startEmulators(processes, { ports, withFunctions: true });
}

/** Builds and serves the product's own entries. Playwright calls the returned function at the end. */
export default async function startRelease() {
  pointAtEmulators(ports);
  const processes = new Processes();
  await Promise.all([exportApp(processes), startBuiltFunctions(processes)]);
  const webServer = await serveWebBuild(EXPORTED_APP, scratchPlace(ports.app));
  return async () => {
    webServer.close();
    await processes.stopAll();
  };
}
