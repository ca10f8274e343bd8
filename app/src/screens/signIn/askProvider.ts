import { Refusal } from '@danchu/domain';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderProof } from '../../api/auth';
import type { ProviderName, ProviderSettings } from '../../integrations/settings';

/** Apple gives no ID token without a code beside it. */
const WITH_ID_TOKEN: Record<ProviderName, string> = { google: 'id_token', apple: 'code id_token' };
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

/** Opens the provider's page and returns its proof, or null if the person backed out. */
export async function askProvider(
  name: ProviderName,
  { clientId, authorizationUrl, tokenUrl, redirectUrl, relayUrl }: ProviderSettings,
): Promise<ProviderProof | null> {
  const appLink = redirectUrl ?? makeRedirectUri({ scheme: 'danchu', path: 'sign-in' });
  const redirectUri = relayUrl ?? appLink;
  const rawNonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    responseType: tokenUrl ? 'code' : WITH_ID_TOKEN[name],
    usePKCE: tokenUrl !== undefined,
    // A relay reads from the state where to send the answer on.
    state: `${randomUUID()}~${appLink}`,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      ...(relayUrl && { response_mode: 'form_post' }),
    },
  });

  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: authorizationUrl });
  const visit = await openAuthSessionAsync(url, appLink);
  if (visit.type !== 'success') return null;
  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === 'error' && CANCELLED.includes(answer.params.error ?? '')) return null;
  if (answer.type !== 'success') throw new Refusal('sign_in_refused');

  const { code = '', id_token: given } = answer.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = tokenUrl
    ? await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams },
        { tokenEndpoint: tokenUrl },
      )
    : { idToken: given };
  if (!idToken) throw new Refusal('sign_in_refused');
  return { idToken, rawNonce };
}
