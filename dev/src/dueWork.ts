import { setTimeout as delay } from 'node:timers/promises';
import type { Backend } from '@danchu/functions/backend';
import { describeError } from '@danchu/functions/core/errors';

const MAX_ROUNDS = 100;

/** Runs the jobs that are due, and says whether any ran. */
type RunJobs = () => Promise<boolean>;

async function repeatUntilQuiet(backend: Backend, runJobs: RunJobs) {
  let sweptBefore = 0;
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const swept = (await backend.sweepEveryMinute()).handled;
    // A sweep may keep finding documents that wait for something else, such as a parcel.
    if (!(await runJobs()) && (swept === 0 || swept === sweptBefore)) return;
    sweptBefore = swept;
  }
  throw new Error(`Work is still due after ${MAX_ROUNDS} rounds of sweeps and jobs`);
}

/** Does at once what the scheduler and the job trigger would get round to. */
export async function finishDueWork(
  backend: Backend,
  runJobs: RunJobs = async () => (await backend.runDueJobs()).handled > 0,
) {
  await repeatUntilQuiet(backend, runJobs);
  await backend.sweepHourly().catch((error: unknown) => {
    backend.ctx.log.error('Hourly sweep failed', { error: describeError(error) });
  });
  await repeatUntilQuiet(backend, runJobs);
}

/** Also waits for the jobs that a trigger has begun in another process. */
export function finishDueWorkBesideTriggers(backend: Backend) {
  const { db, clock } = backend.ctx;
  const isAnyLeased = async () => {
    const running = await db.list(db.collection('jobs').where('running', '==', true));
    return running.some(({ runAt }) => runAt && runAt > clock.now());
  };
  return finishDueWork(backend, async () => {
    const wasAnyLeased = await isAnyLeased();
    const { handled } = await backend.runDueJobs();
    let hasWaited = false;
    for (; await isAnyLeased(); hasWaited = true) await delay(50);
    return wasAnyLeased || handled > 0 || hasWaited;
  });
}
