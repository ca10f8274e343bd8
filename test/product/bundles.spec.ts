import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '@danchu/dev/src/runner/folders';
import { contract, REGION } from '@danchu/domain';
import { expect, test } from '@playwright/test';
import { BUILT_FUNCTIONS, EXPORTED_APP } from './release';

const DEV_TRACES = /danchu\.test|\/logins\/|[sS]tandIn|Test logins/g;

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

test('the pattern for dev code matches both dev entries', () => {
  expect(read(ROOT, 'dev/src/app/DevApp.tsx').match(DEV_TRACES)).not.toBeNull();
  expect(read(ROOT, 'dev/src/functions/services.ts').match(DEV_TRACES)).not.toBeNull();
});

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds no stand-in or test login`, () => {
    const folder = join(EXPORTED_APP, '_expo/static/js', platform);
    const filesEnding = (ending: string) =>
      readdirSync(folder).flatMap((name) => (name.endsWith(ending) ? read(folder, name) : []));
    const ownSources = filesEnding('.map')
      .flatMap((map): string[] => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules'));

    expect(ownSources).toContainEqual(expect.stringContaining('src/shell/App.tsx'));
    expect(ownSources.filter((source) => /\/(dev|test|test-support)\//.test(source))).toEqual([]);
    expect(filesEnding('.js').join().match(DEV_TRACES)).toBeNull();
  });
}

test('the web entry scripts hold none of the modules that load on demand', () => {
  const entryScripts = read(EXPORTED_APP, 'index.html').match(/_expo\/[^"]+\.js/g)!;
  const sources = entryScripts.flatMap(
    (script): string[] => JSON.parse(read(EXPORTED_APP, `${script}.map`)).sources,
  );
  const onDemandModules =
    /\/(@firebase|react-hook-form|react-native-reanimated)\/|\/brandTable\.ts$/;

  expect(sources).toContainEqual(expect.stringContaining('node_modules/react-dom/'));
  expect(sources.filter((source) => onDemandModules.test(source))).toEqual([]);
});

test('the built functions hold no stand-in or test login', () => {
  expect(read(BUILT_FUNCTIONS, 'index.js').match(DEV_TRACES)).toBeNull();
});

test('the built functions lock each dependency to the workspace’s version', () => {
  const listLockedVersions = (directory: string) =>
    Object.entries(JSON.parse(read(directory, 'package-lock.json')).packages)
      .filter(([path]) => path !== '')
      .map(([path, { version }]) => `${path}@${version}`);

  const deployedVersions = listLockedVersions(BUILT_FUNCTIONS);
  expect(deployedVersions).toContainEqual(expect.stringContaining('/firebase-admin@'));
  expect(deployedVersions).not.toContainEqual(expect.stringContaining('@danchu/'));
  expect(listLockedVersions(ROOT)).toEqual(expect.arrayContaining(deployedVersions));
});

test.describe('outside the workspace, with only the packages that they declare', () => {
  let folder: string;

  test.beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'danchu-functions-'));
    cpSync(BUILT_FUNCTIONS, folder, { recursive: true });
    mkdirSync(join(folder, 'node_modules'));
    for (const name of Object.keys(JSON.parse(read(folder, 'package.json')).dependencies)) {
      symlinkSync(join(ROOT, 'node_modules', name), join(folder, 'node_modules', name));
    }
  });
  test.afterAll(() => rmSync(folder, { recursive: true }));

  const evaluate = (code: string, env = {}) =>
    spawnSync(process.execPath, ['--print', code], {
      cwd: folder,
      env: { GCLOUD_PROJECT: 'demo-danchu', METADATA_SERVER_DETECTION: 'none', ...env },
      encoding: 'utf8',
    });

  test('the built functions load, each in Seoul and with the mail secret', () => {
    const { stdout, stderr } = evaluate(
      `JSON.stringify(require('./'), (name, value) => value?.__endpoint ?? value)`,
    );
    expect(stderr).toBe('');
    const functions = JSON.parse(stdout);
    expect(Object.keys(functions)).toEqual(
      expect.arrayContaining([...Object.keys(contract), 'paymentWebhook', 'sweepEveryMinute']),
    );
    for (const endpoint of Object.values(functions)) {
      expect(endpoint).toMatchObject({
        region: [REGION],
        secretEnvironmentVariables: [{ key: 'SMTP_URL' }],
      });
    }
  });

  test('a function with no settings does not start, and names them', () => {
    const { status, stderr } = evaluate(`require('./')`, { FUNCTION_TARGET: 'account' });
    expect(status).toBe(1);
    expect(stderr).toContain('Missing or malformed settings: WEB_URL, MAIL_FROM, SMTP_URL.');
  });
});
