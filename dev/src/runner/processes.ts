import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

const GRACE_MS = 15_000;
const LINES_KEPT = 80;

interface Program {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  env?: Record<string, string>;
  onLine?: (line: string) => void;
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** The programs that a stack starts. None outlives it. */
export class Processes {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  /** `onCrash` hears of a service that ended by itself after it was ready. */
  constructor(private readonly onCrash: (error: Error) => void = console.error) {
    process.once('exit', () => this.children.forEach((child) => child.kill('SIGINT')));
  }

  /** Runs a program to its end, and fails with its last lines if it does. */
  async run({ name, command: [file, ...args], cwd, env, onLine }: Program) {
    if (this.isStopping) throw new Error(`${name} was not started: the stack is stopping.`);
    // A process group of its own keeps Ctrl-C from ending it before its data is saved.
    const child = spawn(file, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    });
    this.children.add(child);

    let lastLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (coloured) => {
        const line = stripVTControlCharacters(coloured);
        lastLines = [...lastLines.slice(1 - LINES_KEPT), line];
        onLine?.(line);
      });
    }
    const [code] = await once(child, 'close').finally(() => this.children.delete(child));
    if (code !== 0) throw new Error(`${name} stopped:\n${lastLines.join('\n')}`);
  }

  /** Starts a service, and resolves once it prints that it is ready. */
  serve(program: Program, ready: RegExp) {
    return new Promise<void>((resolve, reject) => {
      let report: (error: Error) => void = reject;
      const onLine = (line: string) => {
        program.onLine?.(line);
        if (!ready.test(line)) return;
        report = (error) => this.isStopping || this.onCrash(error);
        resolve();
      };
      this.run({ ...program, onLine }).then(
        () => report(new Error(`${program.name} stopped.`)),
        (error: Error) => report(error),
      );
    });
  }

  async stopAll() {
    this.isStopping = true;
    await Promise.all(
      [...this.children].filter(isRunning).map(async (child) => {
        child.kill('SIGINT');
        await Promise.race([once(child, 'exit'), delay(GRACE_MS, null, { ref: false })]);
        if (child.pid && isRunning(child)) process.kill(-child.pid, 'SIGKILL');
      }),
    );
  }
}
