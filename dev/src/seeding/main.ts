// Runs one seed, named in the first argument. Its last line of output is the seed's result.
import { createBackend } from '@danchu/functions/backend';
import { urlOf } from '../addresses';
import { callsTo } from '../calls';
import { finishDueWork } from '../dueWork';
import { devServices } from '../functions/services';
import { placeOfThisProcess } from '../place';
import { postJson } from '../request';
import { openMarketSoon, seedDemo, seedOperator } from '../seed';
import { MediaFiles } from '../standIns/mediaFiles';
import type { Stage } from './stage';

const seeds = { seedDemo, seedOperator, openMarketSoon };
export type SeedName = keyof typeof seeds;

const place = placeOfThisProcess();
const services = devServices(place, console);
const backend = createBackend(services);
const media = new MediaFiles(place.dataFolder);

const stage: Stage = {
  ctx: backend.ctx,
  clock: services.clock,
  callAs: (uid) => callsTo(backend, uid),
  upload: (uid, picture) => media.save(uid, picture),
  settlePayment: async (payUrl, outcome = 'approve') => void (await postJson(payUrl, { outcome })),
  deliverParcel: async (parcel) =>
    void (await postJson(`${urlOf(place.ports.standIns)}/parcels/deliver`, parcel)),
  settle: () => finishDueWork(backend),
};

async function run(name: SeedName) {
  const lead = stage.clock.now().getTime() - Date.now();
  const result = await seeds[name](stage).finally(() =>
    stage.clock.set(new Date(Date.now() + lead)),
  );
  await stage.settle();
  await services.firestore.terminate();
  console.log(result ?? '');
}

void run(process.argv[2] as SeedName);
