import { Refusal } from '@danchu/domain';
import { FirebaseError } from 'firebase/app';
import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { ProviderName } from '../integrations/settings';
import { Failure } from './failure';
import { firebase } from './firebase';
import { requireOnline } from './online';

function translate(error: unknown): Error {
  if (!(error instanceof FirebaseError)) return new Failure('unexpected', error);
  if (error.code === 'auth/network-request-failed') return new Failure('unreachable', error);
  return new Refusal('sign_in_refused');
}

async function signIn(attempt: () => Promise<unknown>) {
  requireOnline();
  await attempt().catch((error: unknown) => {
    throw translate(error);
  });
}

export const signInWithToken = (token: string): Promise<void> =>
  signIn(() => signInWithCustomToken(firebase().auth, token));

export interface ProviderProof {
  idToken: string;
  /** The token carries its SHA-256, which ties it to this one attempt. */
  rawNonce: string;
}

export const signInWithProvider = (provider: ProviderName, proof: ProviderProof): Promise<void> =>
  signIn(() =>
    signInWithCredential(firebase().auth, new OAuthProvider(`${provider}.com`).credential(proof)),
  );

export const endAuthSession = (): Promise<void> => signOut(firebase().auth);

/** Tells the uid once the kept session is restored, and at each change. Null when signed out. */
export const watchUid = (listener: (uid: string | null) => void): (() => void) =>
  onAuthStateChanged(firebase().auth, (user) => listener(user?.uid ?? null));

/** Proves who is signed in to another server, such as a media store's. Null when signed out. */
export async function idToken(): Promise<string | null> {
  const { auth } = firebase();
  await auth.authStateReady();
  return (await auth.currentUser?.getIdToken()) ?? null;
}
