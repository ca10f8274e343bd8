import { watchFile } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_APP_PORT, urlOf } from './addresses';
import type { Place } from './place';
import { copyRules, RULES } from './runner/emulators';
import { exportAndServe, startMetro } from './runner/expo';
import { ROOT, SAVED_DATA } from './runner/folders';
import { localNetworkAddress, scratchPlace } from './runner/places';
import { runStack } from './runner/run';

const flag = { type: 'boolean', default: false } as const;

function placeFor({ empty, phone }: { empty: boolean; phone: boolean }): Place {
  const scratch = scratchPlace(DEV_APP_PORT);
  const host = phone ? (process.env.DANCHU_HOST ?? localNetworkAddress()) : scratch.host;
  if (!host) throw new Error('--phone needs a local network, and this machine is on none.');
  return { ports: scratch.ports, host, dataFolder: empty ? scratch.dataFolder : SAVED_DATA };
}

async function main() {
  const flags = parseArgs({ options: { empty: flag, built: flag, phone: flag } }).values;
  const place = placeFor(flags);
  const { ports, host } = place;

  const { stack, bundler } = await runStack({
    place,
    seed: flags.empty ? 'seedOperator' : 'seedDemo',
    serveApp(processes) {
      console.log('Starting Danchu. The first start takes a minute or two.');
      return flags.built ? exportAndServe(processes, place) : startMetro(processes, place);
    },
  });
  stack.startScheduler();
  await bundler.watch();
  watchFile(join(ROOT, RULES), { interval: 500 }, () => copyRules(ports).catch(console.error));

  console.log(
    [
      '\nDanchu is ready.\n',
      `  App        ${urlOf(ports.app, host)}   sign in with one of the test logins`,
      `  Stand-ins  ${urlOf(ports.standIns, host)}   inbox, payments, parcels and the clock`,
      ...(flags.phone ? [`  Expo Go    exp://${host}:${ports.app}    open to this network`] : []),
      `\nCtrl-C stops it. ${flags.empty ? 'Nothing is saved.' : 'Your data is kept in .data/.'}\n`,
    ].join('\n'),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
