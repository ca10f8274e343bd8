import { rm } from 'node:fs/promises';
import { listeningHostOf, type Place } from '../place';
import type { SeedName } from '../seeding/main';
import { SAVED_DATA } from './folders';
import { bundleFunctions } from './functionsBundle';
import { requireFreePorts, requirePrograms } from './prerequisites';
import { Processes } from './processes';
import { Stack } from './stack';

interface Plan {
  place: Place;
  seed: SeedName;
  serveApp(processes: Processes, place: Place): Promise<unknown>;
}

/**
 * Gives this process over to a stack, and resolves when it is ready.
 * A signal or a failure saves the data, ends every program and exits.
 */
export async function runStack({ place, seed, serveApp }: Plan) {
  await requirePrograms();
  await requireFreePorts(place.ports, listeningHostOf(place));

  const processes = new Processes((error) => void stop(error));
  let stack: Stack | undefined;
  let stopping: Promise<never> | undefined;

  async function shutDown(failure?: unknown): Promise<never> {
    if (failure) console.error(failure instanceof Error ? failure.message : failure);
    if (stack) stack.isReady = false;
    await stack?.save().catch(() => console.error('The latest changes could not be saved.'));
    await processes.stopAll();
    if (place.dataFolder !== SAVED_DATA)
      await rm(place.dataFolder, { recursive: true, force: true });
    process.exit(failure ? 1 : process.exitCode);
  }
  const stop = (failure?: unknown) => (stopping ??= shutDown(failure));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());

  try {
    const bundler = await bundleFunctions(place);
    const [started] = await Promise.all([
      Stack.start(processes, place, seed).then((seeded) => (stack = seeded)),
      serveApp(processes, place),
    ]);
    await started.finishDueWork();
    started.isReady = true;
    return { stack: started, bundler, stop };
  } catch (error) {
    return stop(error);
  }
}
