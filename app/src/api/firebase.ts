import { createStore } from 'zustand';
import type { Settings } from '../integrations/settings';
import { Failure } from './failure';
import type { FirebaseClient } from './sdk';

let settings: Settings | undefined;
let client: FirebaseClient | undefined;

/** `uid` is undefined until Auth has restored the stored session, and null when signed out. */
export const authStore = createStore<{ uid?: string | null }>(() => ({}));

/**
 * Imports the SDK on first use, so cached screens render without waiting for it. Rejects with a
 * `Failure` if its chunk cannot be fetched; the next call tries again.
 */
export async function loadFirebase(): Promise<FirebaseClient> {
  if (!settings) throw new Error('loadFirebase was called before connectFirebase');
  const { createClient } = await import('./sdk').catch((error: unknown) => {
    throw new Failure('unreachable', error);
  });
  if (!client) {
    client = createClient(settings);
    client.auth.watchUid((uid) => authStore.setState({ uid }));
  }
  return client;
}

export function connectFirebase(appSettings: Settings) {
  settings = appSettings;
  // The first read tries again, and reports a failure.
  loadFirebase().catch(() => undefined);
}
