import type { BuildOptions } from 'esbuild';
import { dependencies, version } from '../package.json';

/** Cloud Functions installs these. All else, the domain included, goes into the bundle. */
const INSTALLED = ['firebase-admin', 'firebase-functions', 'nodemailer'] as const;

export const bundleOptions = {
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  mainFields: ['module', 'main'],
  external: [...INSTALLED],
  logLevel: 'warning',
} satisfies BuildOptions;

/** The package.json that goes beside a bundle. */
export const manifest = JSON.stringify(
  {
    name: 'danchu-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, dependencies[name]])),
  },
  null,
  2,
);
