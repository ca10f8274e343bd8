import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context, type Plugin } from 'esbuild';
import { bundleOptions, manifest } from '../../../functions/scripts/bundle';
import type { Place } from '../place';
import { DEV, workFolderOf } from './folders';

/** Writes only a bundle that built and differs, because every write restarts the functions. */
function keepLastGood(file: string): Plugin {
  let written = '';
  return {
    name: 'keep-last-good',
    setup: (build) =>
      build.onEnd(async ({ outputFiles: [bundle] = [] }) => {
        if (!bundle || bundle.hash === written) return;
        written = bundle.hash;
        await writeFile(file, bundle.contents);
      }),
  };
}

/** Builds the dev entry into the stack's work folder, and returns the means to build it again. */
export async function bundleFunctions(place: Place) {
  const folder = join(workFolderOf(place.ports), 'functions');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'package.json'), manifest);

  const bundler = await context({
    ...bundleOptions,
    entryPoints: [join(DEV, 'src/functions/index.ts')],
    // The emulator strips the environment when it first loads the functions.
    define: { 'process.env.DANCHU_PLACE': JSON.stringify(JSON.stringify(place)) },
    write: false,
    plugins: [keepLastGood(join(folder, 'index.js'))],
  });
  await bundler.rebuild();
  return bundler;
}
