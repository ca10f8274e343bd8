import { Refusal } from '@danchu/domain';
import { FirebaseError, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { ProviderName, Settings } from '../../integrations/settings';
import type { ProviderProof } from '../auth';
import { Failure } from '../failure';
import { authPersistence } from './authPersistence';

function throwSignInError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw new Failure('unexpected', error);
  if (error.code === 'auth/network-request-failed') throw new Failure('unreachable', error);
  throw new Refusal('sign_in_refused');
}

export function openAuth(app: FirebaseApp, emulators: Settings['emulators']) {
  // Unlike `getAuth`, this loads no script from Google on mobile browsers.
  const auth = initializeAuth(app, { persistence: authPersistence() });
  if (emulators) {
    const url = `http://${emulators.host}:${emulators.authPort}`;
    connectAuthEmulator(auth, url, { disableWarnings: true });
  }

  return {
    async signInWithToken(token: string) {
      await signInWithCustomToken(auth, token).catch(throwSignInError);
    },

    async signInWithProvider(provider: ProviderName, proof: ProviderProof) {
      const credential = new OAuthProvider(`${provider}.com`).credential(proof);
      await signInWithCredential(auth, credential).catch(throwSignInError);
    },

    signOut: () => signOut(auth),

    watchUid: (listener: (uid: string | null) => void) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async getIdToken() {
      await auth.authStateReady();
      return (await auth.currentUser?.getIdToken()) ?? null;
    },
  };
}
