import { Refusal } from '@danchu/domain';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { ProviderProof } from '../../api/auth';
import { createAppUrl } from '../../integrations/appUrl';
import type { ProviderName, ProviderSettings } from '../../integrations/settings';

/** Apple gives no ID token without a code beside it. */
const WITH_ID_TOKEN: Record<ProviderName, string> = { google: 'id_token', apple: 'code id_token' };
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

/** The values that tie a provider's redirect to the request that caused it. */
export const attemptSchema = v.object({
  id: v.string(),
  rawNonce: v.string(),
  codeVerifier: v.string(),
});

export type Attempt = v.InferOutput<typeof attemptSchema>;

export const getReturnUrl = ({ redirectUrl }: ProviderSettings): string =>
  redirectUrl ?? createAppUrl('sign-in');

const getRequestConfig = (settings: ProviderSettings, attemptId: string) => ({
  clientId: settings.clientId,
  redirectUri: settings.relayUrl ?? getReturnUrl(settings),
  // A relay reads the app's return URL from the state.
  state: `${attemptId}~${getReturnUrl(settings)}`,
});

export async function createAttempt(
  name: ProviderName,
  settings: ProviderSettings,
): Promise<{ attempt: Attempt; authUrl: string }> {
  const { authorizationUrl, tokenUrl, relayUrl } = settings;
  const id = randomUUID();
  const rawNonce = randomUUID();
  const request = new AuthRequest({
    ...getRequestConfig(settings, id),
    scopes: ['openid', 'email'],
    responseType: tokenUrl ? 'code' : WITH_ID_TOKEN[name],
    usePKCE: tokenUrl !== undefined,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      ...(relayUrl && { response_mode: 'form_post' }),
    },
  });
  const authUrl = await request.makeAuthUrlAsync({ authorizationEndpoint: authorizationUrl });
  return { attempt: { id, rawNonce, codeVerifier: request.codeVerifier ?? '' }, authUrl };
}

/** Returns null if the user cancelled on the provider's page. */
export async function getProofFromRedirect(
  settings: ProviderSettings,
  { id, rawNonce, codeVerifier }: Attempt,
  redirectUrl: string,
): Promise<ProviderProof | null> {
  const config = getRequestConfig(settings, id);
  const response = new AuthRequest(config).parseReturnUrl(redirectUrl);
  if (response.type === 'error' && CANCELLED.includes(response.params.error ?? '')) return null;
  if (response.type !== 'success') throw new Refusal('sign_in_refused');

  const { clientId, redirectUri } = config;
  const { code = '' } = response.params;
  const { idToken } = settings.tokenUrl
    ? await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
        { tokenEndpoint: settings.tokenUrl },
      )
    : { idToken: response.params.id_token };
  if (!idToken) throw new Refusal('sign_in_refused');
  return { idToken, rawNonce };
}
