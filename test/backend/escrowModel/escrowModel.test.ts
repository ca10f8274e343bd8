import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectDataSize } from '../../support/dataSize';
import { anyCommand } from './commands';
import { checkMoney, checkNothingIsStuck, closeShop, letThingsSettle } from './invariants';
import { emptyModel, openWorld } from './world';

const STEPS = Number(process.env.MODEL_STEPS ?? selectDataSize({ quick: 200, full: 400 }));
const SEED = Number(process.env.MODEL_SEED ?? 1);
/** The `path` that fast-check prints for a failed run. It replays from that run. */
const REPLAY_PATH = process.env.MODEL_PATH;
const STEPS_PER_SHOP = 200;

const EXPECTED_LOG =
  /crashed|gateway is down|did not answer|gateway_unavailable|refused the refund/;

test(`no won is lost in ${STEPS} random steps`, { timeout: STEPS * 1_000 }, async () => {
  const seen = new Map();
  const count = (what) => seen.set(what, (seen.get(what) ?? 0) + 1);
  const story = fc.array(anyCommand, { minLength: STEPS_PER_SHOP, maxLength: STEPS_PER_SHOP });

  await fc.assert(
    fc.asyncProperty(story, async (commands) => {
      const [model, world] = [emptyModel(), await openWorld()];
      try {
        await fc.asyncModelRun(() => ({ model, real: world }), commands);
        await letThingsSettle(world);
        await checkMoney(model, world);
        await closeShop(world);
        await checkMoney(model, world);
        await checkNothingIsStuck(world);
        world.shop.expectErrors(EXPECTED_LOG);
        world.shop.checkLog();

        for (const { timeline } of await world.shop.all('orders'))
          timeline.forEach(({ event }) => count(event));
        for (const { state } of await world.shop.all('payments')) count(`${state} payment`);
        for (const crash of world.crashes) count(`crash ${crash}`);
      } finally {
        await world.shop.close();
      }
    }),
    {
      seed: SEED,
      path: REPLAY_PATH,
      numRuns: Math.ceil(STEPS / STEPS_PER_SHOP),
      endOnFailure: true,
    },
  );

  if (process.env.MODEL_STEPS) console.info(Object.fromEntries([...seen].sort()));
  // A run that never got this far would prove nothing.
  expect([...seen.keys()]).toEqual(
    expect.arrayContaining([
      'expire',
      'decline',
      'confirm',
      'auto_confirm',
      'refund',
      'surplus payment',
      'crash after refund',
      'crash after transfer',
    ]),
  );
});
