import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import compression from 'compression';
import express from 'express';
import { LOOPBACK, urlOf } from '../addresses';
import { listeningHostOf, type Place } from '../place';
import { request } from '../request';
import { listen } from '../server/listen';
import { DEV, ROOT, workFolderOf } from './folders';
import type { Processes } from './processes';

const PUBLIC_FOLDER = 'dist/public';

/** The Expo CLI, kept off the network. */
export const expo = (cwd: string, args: string[], env: Record<string, string> = {}) => ({
  name: `expo ${args[0]}`,
  command: [process.execPath, require.resolve('expo/bin/cli'), ...args] as [string, ...string[]],
  cwd,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
});

/** Expo serves no public folder from outside its project, so the dev project gets a copy. */
async function devExpo(args: string[], env: Record<string, string> = {}) {
  await cp(join(ROOT, 'app/public'), join(DEV, PUBLIC_FOLDER), { recursive: true });
  return expo(DEV, args, { EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER, ...env });
}

/** Metro builds on demand, so without this request the first page would stay blank for a minute. */
async function prebuildWebBundle(appUrl: string) {
  const html = await (await request(appUrl, { headers: { accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  // A build error does not stop the stack: Metro prints it, and builds again after the next edit.
  if (bundlePath) await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

export async function startMetro(processes: Processes, { ports, host }: Place) {
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const metro = await devExpo(['start', reach, `--port=${ports.app}`], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // The app fetches all its screens soon after it starts, and each would be a build of its own.
    EXPO_NO_METRO_LAZY: '1',
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  });
  const onLine = (line: string) => /error|warn|bundl(ed|ing f)/i.test(line) && console.log(line);
  await processes.serve({ ...metro, onLine }, /Waiting on http/);
  await prebuildWebBundle(urlOf(ports.app));
}

/** Serves an export as a static host would: compressed, with the app at every other path. */
export async function serveWebBuild(folder: string, place: Place) {
  const named = { immutable: true, maxAge: '1y', fallthrough: false };
  const site = express()
    .use(compression())
    .use('/_expo', express.static(join(folder, '_expo'), named))
    .use(express.static(folder))
    .use((_request, response) => response.sendFile('index.html', { root: folder }));
  return listen(site, place.ports.app, listeningHostOf(place));
}

export async function exportAndServe(processes: Processes, place: Place) {
  const folder = join(workFolderOf(place.ports), 'web');
  await processes.run(await devExpo(['export', '--platform=web', `--output-dir=${folder}`]));
  await serveWebBuild(folder, place);
}
