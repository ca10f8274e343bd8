import { API_KEY, urlOf, type Ports } from '@danchu/dev/src/addresses';
import { postJson } from '@danchu/dev/src/request';
import { HOUR } from '@danchu/domain';

/** The Auth emulator takes plain JSON as a custom token. */
export async function signIn(ports: Ports, uid: string) {
  const api = `${urlOf(ports.auth)}/identitytoolkit.googleapis.com/v1`;
  const response = await postJson(`${api}/accounts:signInWithCustomToken?key=${API_KEY}`, {
    token: JSON.stringify({ uid }),
    returnSecureToken: true,
  });
  return (await response.json()) as { idToken: string; refreshToken: string };
}

/** The localStorage entry that Firebase Auth writes when `uid` signs in. */
export async function createSessionEntry(ports: Ports, uid: string) {
  const { idToken: accessToken, refreshToken } = await signIn(ports, uid);
  const stsTokenManager = { accessToken, refreshToken, expirationTime: Date.now() + HOUR };
  const user = { uid, emailVerified: true, isAnonymous: false, providerData: [], stsTokenManager };
  return { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(user) };
}
