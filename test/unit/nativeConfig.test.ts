import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { paths } from '@danchu/domain';
import { beforeAll, expect, test } from 'vitest';
import english from '../../app/locales/en.json';
import korean from '../../app/locales/ko.json';

let ios: any;
let manifest: any;

// Applies the config plugins as a native build would, without writing a project.
beforeAll(() => {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [expoCli, 'config', '--type=introspect', '--json'], {
    cwd: new URL('../../app', import.meta.url),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_WEB_URL: 'https://danchu.example',
    },
  });
  const { modResults } = JSON.parse(json)._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
});

const getUsageKeys = (texts: object) =>
  Object.keys(texts)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

test('iOS asks only for the camera and photos, and explains both in each language', () => {
  for (const texts of [ios.infoPlist, english.ios, korean.ios])
    expect(getUsageKeys(texts)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
});

test('the default permission texts are ours, not the plugin’s', () => {
  expect(ios.infoPlist).toMatchObject(english.ios);
});

test('the Android manifest drops the template’s unused permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name']);
  expect(permissions.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS is entitled to universal links from the web host', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:danchu.example'],
  });
});

test('every shared or mailed path is an Android App Link', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const prefixes: string[] = filters
    .find(({ $ }: any) => $?.['android:autoVerify'] === 'true')
    .data.map(({ $ }: any) => $['android:pathPrefix']);
  const unmatchedPaths = Object.values(paths)
    .map((createPath) => createPath('id'))
    .filter((path) => !prefixes.some((prefix) => path.startsWith(prefix)));
  expect(unmatchedPaths).toEqual([]);
});
