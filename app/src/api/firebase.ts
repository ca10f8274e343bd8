import { REGION } from '@danchu/domain';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Settings } from '../integrations/settings';
import { authPersistence } from './authPersistence';
import type { Database } from './database';
import { Failure } from './failure';

function connect({ firebase: options, emulators }: Settings) {
  const app = initializeApp(options);
  // Unlike `getAuth`, this loads no script from Google on mobile browsers.
  const auth = initializeAuth(app, { persistence: authPersistence() });
  const functions = getFunctions(app, REGION);
  if (emulators) {
    const { host, authPort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  let opened: Database | undefined;
  /** Firestore outweighs the rest of Firebase, so the first screen does not wait for its code. */
  async function database(): Promise<Database> {
    const { openDatabase } = await import('./database').catch((error: unknown) => {
      throw new Failure('unreachable', error);
    });
    return (opened ??= openDatabase(app, emulators));
  }

  return { auth, functions, database };
}

let connection: ReturnType<typeof connect> | undefined;

export function connectFirebase(settings: Settings) {
  connection ??= connect(settings);
  // The first read asks again, and reports a failure.
  connection.database().catch(() => undefined);
}

export function firebase() {
  if (!connection) throw new Error('Firebase is used before the app has started');
  return connection;
}
