import { initializeApp } from 'firebase/app';
import type { Settings } from '../../integrations/settings';
import { openAuth } from './auth';
import { openDatabase } from './database';
import { openFunctions } from './functions';

/** Only this directory imports the Firebase SDK, so the SDK is bundled as one chunk. */
export function createClient({ firebase: options, emulators }: Settings) {
  const app = initializeApp(options);
  return {
    auth: openAuth(app, emulators),
    functions: openFunctions(app, emulators),
    database: openDatabase(app, emulators),
  };
}

export type FirebaseClient = ReturnType<typeof createClient>;
