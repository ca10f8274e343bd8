// Builds functions/dist, the folder that `firebase deploy` uploads.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { bundleOptions, manifest } from './bundle';

const dist = join(__dirname, '../dist');

buildSync({
  ...bundleOptions,
  entryPoints: [join(__dirname, '../src/index.ts')],
  outfile: join(dist, 'index.js'),
});
writeFileSync(join(dist, 'package.json'), manifest);
