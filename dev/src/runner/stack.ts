import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, SECOND } from '@danchu/domain';
import { Database } from '@danchu/functions/core/database';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../addresses';
import { functionUrl, listeningHostOf, type Place } from '../place';
import { postJson } from '../request';
import type { SeedName } from '../seeding/main';
import type { Controls } from '../server/controls';
import { listen } from '../server/listen';
import { standInServer } from '../server/server';
import { loadStandIns, type StandIns } from '../server/standIns';
import { eraseProject, exportEmulators, withoutTriggers } from './emulatorData';
import { startEmulators } from './emulators';
import { DEV, SAVED_DATA } from './folders';
import { pointAtEmulators } from './loopback';
import type { Processes } from './processes';
import { runScheduledFunction } from './scheduledFunctions';

/** A function's own output, and the emulator's errors. */
const WORTH_PRINTING = /^> (?!.*"severity":"DEBUG")|^⬢ +(functions|firestore)|\berror\b/i;

/** Everything behind the app: the emulators, the stand-in server, the seed and the scheduler. */
export class Stack implements Controls {
  private readonly admin = initializeApp({ projectId: PROJECT_ID });
  readonly auth = getAuth(this.admin);
  readonly db = new Database(getFirestore(this.admin));
  isReady = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly processes: Processes,
    readonly place: Place,
    readonly standIns: StandIns,
    private readonly firstSeed: SeedName,
  ) {}

  /** The functions must be bundled first. Only a stack in `SAVED_DATA` outlives its process. */
  static async start(processes: Processes, place: Place, firstSeed: SeedName): Promise<Stack> {
    const { ports, dataFolder } = place;
    const host = listeningHostOf(place);
    const importFrom = [exportFolderOf(place)].find((folder) => existsSync(folder));
    if (!importFrom) await rm(dataFolder, { recursive: true, force: true });
    await mkdir(dataFolder, { recursive: true });

    pointAtEmulators(ports);
    const stack = new Stack(processes, place, loadStandIns(place), firstSeed);
    await stack.standIns.inbox.listen(ports.smtp);
    await listen(standInServer(stack), ports.standIns, host);

    const onLine = (line: string) => WORTH_PRINTING.test(line) && console.error(line);
    await startEmulators(processes, { ports, host, importFrom, onLine, withFunctions: true });
    if (!importFrom) await stack.reset();
    return stack;
  }

  /** Calls the scheduled functions, which the emulator never does. */
  startScheduler() {
    this.repeat(15 * SECOND, () => runScheduledFunction(this.place.ports, 'sweepEveryMinute'));
    this.repeat(HOUR, () => runScheduledFunction(this.place.ports, 'sweepHourly'));
    this.repeat(60 * SECOND, () => this.saveNow());
  }

  finishDueWork() {
    return this.inTurn(() => postJson(functionUrl(this.place.ports, 'finishDueWork')));
  }

  reset() {
    // Enabling the triggers again restarts every functions worker, so only the large seed disables them.
    return this.inTurn(() =>
      this.firstSeed === 'seedDemo'
        ? withoutTriggers(this.place.ports, () => this.eraseAndSeed())
        : this.eraseAndSeed(),
    );
  }

  openMarketSoon() {
    return this.inTurn(() => this.seed('openMarketSoon'));
  }

  save() {
    return this.inTurn(() => this.saveNow());
  }

  private async eraseAndSeed() {
    await rm(exportFolderOf(this.place), { recursive: true, force: true });
    await eraseProject(this.place.ports, PROJECT_ID);
    await this.standIns.erase();
    await this.seed(this.firstSeed);
    await this.saveNow();
  }

  private async saveNow() {
    if (this.place.dataFolder !== SAVED_DATA) return;
    await exportEmulators(this.place.ports, exportFolderOf(this.place));
    await this.standIns.save();
  }

  /** A process of its own runs the source as it is now. Resolves with the seed's result. */
  private async seed(name: SeedName): Promise<string> {
    const lines: string[] = [];
    await this.processes.run({
      name: 'The seed',
      command: [process.execPath, '--import=tsx', 'src/seeding/main.ts', name],
      cwd: DEV,
      env: { DANCHU_PLACE: JSON.stringify(this.place) },
      onLine: (line) => lines.push(line),
    });
    const result = lines.pop() ?? '';
    for (const line of lines) console.error(line);
    return result;
  }

  /** Sweeps, seeds and saves take turns, so that none sees another's work half done. */
  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private repeat(pause: number, task: () => Promise<unknown>) {
    setTimeout(() => {
      if (!this.isReady) return;
      void this.inTurn(task)
        .catch(console.error)
        .then(() => this.repeat(pause, task));
    }, pause);
  }
}

const exportFolderOf = ({ dataFolder }: Place) => join(dataFolder, 'emulators');
