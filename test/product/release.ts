import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { API_KEY, LOOPBACK, PROJECT_ID, urlOf } from '@danchu/dev/src/addresses';
import { expo } from '@danchu/dev/src/runner/expo';
import { ROOT } from '@danchu/dev/src/runner/folders';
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

/** Builds the product's own entries: the functions, and the app for iOS, Android and the web. */
export default async function buildRelease() {
  // Metro caches modules with their settings filled in, so no real build may share this cache.
  const TMPDIR = join(ROOT, '.cache/metro-release');
  await mkdir(TMPDIR, { recursive: true });

  const processes = new Processes();
  const flags = [
    '--platform=all',
    '--no-bytecode',
    '--source-maps',
    `--output-dir=${EXPORTED_APP}`,
  ];
  await Promise.all([
    processes.run(expo(join(ROOT, 'app'), ['export', ...flags], { ...appSettings, TMPDIR })),
    processes.run({ name: 'The build', command: ['npm', 'run', 'build:functions'], cwd: ROOT }),
  ]);
}
