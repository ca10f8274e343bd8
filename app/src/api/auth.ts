import type { ProviderName } from '../integrations/settings';
import { authStore, loadFirebase } from './firebase';
import { requireOnline } from './online';

export interface ProviderProof {
  idToken: string;
  /** The token carries its SHA-256, which ties it to this one attempt. */
  rawNonce: string;
}

export async function signInWithToken(token: string): Promise<void> {
  requireOnline();
  const { auth } = await loadFirebase();
  await auth.signInWithToken(token);
}

export async function signInWithProvider(
  provider: ProviderName,
  proof: ProviderProof,
): Promise<void> {
  requireOnline();
  const { auth } = await loadFirebase();
  await auth.signInWithProvider(provider, proof);
}

export async function endAuthSession(): Promise<void> {
  const { auth } = await loadFirebase();
  await auth.signOut();
}

/** Reports the uid once the stored session is restored, and at each change. Null when signed out. */
export function watchUid(listener: (uid: string | null) => void): () => void {
  function reportUid() {
    const { uid } = authStore.getState();
    if (uid !== undefined) listener(uid);
  }
  reportUid();
  return authStore.subscribe(reportUid);
}

/** Proves who is signed in to another server, such as a media store's. Null when signed out. */
export async function idToken(): Promise<string | null> {
  const { auth } = await loadFirebase();
  return auth.getIdToken();
}
