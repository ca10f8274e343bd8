import { LOOPBACK } from '@danchu/dev/src/addresses';
import { startEmulators } from '@danchu/dev/src/runner/emulators';
import { pointAtEmulators } from '@danchu/dev/src/runner/loopback';
import { requireFreePorts, requirePrograms } from '@danchu/dev/src/runner/prerequisites';
import { Processes } from '@danchu/dev/src/runner/processes';
import { forgetIndexUsage } from './indexUsage';
import { setShortRunJvmOptions } from './jvmOptions';
import { emulatorPorts, runningStackAt } from './ports';

/** Vitest runs this once for each project that needs Firestore and Auth; the first one starts them. */
export default async function setup() {
  pointAtEmulators(emulatorPorts);
  if (runningStackAt) return;

  await requirePrograms();
  await requireFreePorts(emulatorPorts, LOOPBACK);
  await forgetIndexUsage('backend');
  process.env.DANCHU_STACK_AT = String(emulatorPorts.app);
  setShortRunJvmOptions();
  const processes = new Processes();
  await startEmulators(processes, { ports: emulatorPorts });
  return () => processes.stopAll();
}
