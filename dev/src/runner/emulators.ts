import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';
import { ROOT, workFolderOf } from './folders';
import type { Processes } from './processes';

interface EmulatorOptions {
  ports: Ports;
  host?: string;
  /** Also runs the functions built into the work folder, and the rules. */
  withFunctions?: boolean;
  /** An earlier export to start from. */
  importFrom?: string;
  onLine?: (line: string) => void;
}

export const RULES = 'firestore.rules';

/** The CLI reads only files below its config, and reloads the rules when its copy changes. */
export const copyRules = (ports: Ports) =>
  copyFile(join(ROOT, RULES), join(workFolderOf(ports), RULES));

async function writeJson(file: string, content: object) {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(content, null, 2));
}

function configFor({ ports, host = LOOPBACK, withFunctions }: EmulatorOptions) {
  const internal = (port: number) => ({ host: LOOPBACK, port });
  return {
    firestore: withFunctions ? { rules: RULES } : {},
    ...(withFunctions && { functions: { source: 'functions' } }),
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Keeps the Firebase CLI off the network. */
async function isolateCli(ports: Ports) {
  const folder = workFolderOf(ports);
  const settings = { usage: false, motd: { fetched: Date.now() } };
  await writeJson(join(folder, 'config/configstore/firebase-tools.json'), settings);
  return {
    XDG_CONFIG_HOME: join(folder, 'config'),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
    // Each call that runs at the same time as another takes a process of 120 MB.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
  };
}

export async function startEmulators(processes: Processes, options: EmulatorOptions) {
  const { ports, withFunctions, importFrom, onLine } = options;
  const cwd = workFolderOf(ports);
  await writeJson(join(cwd, 'firebase.json'), configFor(options));
  if (withFunctions) await copyRules(ports);

  const flags = [
    `--only=auth,firestore${withFunctions ? ',functions' : ''}`,
    `--project=${PROJECT_ID}`,
    ...(importFrom ? [`--import=${importFrom}`] : []),
  ];
  const env = await isolateCli(ports);
  await processes.serve(
    { name: 'The emulators', command: ['firebase', 'emulators:start', ...flags], cwd, env, onLine },
    /All emulators ready/,
  );
}
