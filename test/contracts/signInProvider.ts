import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { unique } from '../support/samples';

interface ProviderUnderTest {
  clientId: string;
  authorizationUrl: string;
  tokenUrl: string;
  /** Signs in as `email` on the provider's page, and gives the address that it returns to, if any. */
  signInAt(url: string): Promise<string | null>;
  email: string;
}

const RETURN_LINK = 'danchu://sign-in';

const claimsOf = (idToken: string) =>
  JSON.parse(Buffer.from(idToken.split('.')[1]!, 'base64url').toString());

/** What the app relies on in the provider that its settings name. */
export function signInProviderContract({ clientId, email, ...provider }: ProviderUnderTest) {
  const asked = {
    client_id: clientId,
    redirect_uri: RETURN_LINK,
    state: unique(),
    nonce: unique(),
  };
  const claims = { aud: clientId, nonce: asked.nonce, email, email_verified: true };
  const authorize = (parameters: Record<string, string>) =>
    provider.signInAt(
      `${provider.authorizationUrl}?${new URLSearchParams({ ...asked, ...parameters })}`,
    );

  test('returns the state and an ID token with the nonce and a verified address', async () => {
    const [link, fragment] = (await authorize({ response_type: 'id_token' }))!.split('#');
    const answer = new URLSearchParams(fragment);
    expect([link, answer.get('state')]).toEqual([RETURN_LINK, asked.state]);
    expect(claimsOf(answer.get('id_token')!)).toMatchObject(claims);
  });

  test('exchanges a code once, and only with its verifier', async () => {
    const verifier = unique(32) + unique(32);
    const code_challenge = createHash('sha256').update(verifier).digest('base64url');
    const withPkce = { response_type: 'code', code_challenge, code_challenge_method: 'S256' };
    const newCode = async () => new URL((await authorize(withPkce))!).searchParams.get('code')!;
    const exchange = (code: string, code_verifier: string) => {
      const form = { ...asked, grant_type: 'authorization_code', code, code_verifier };
      return fetch(provider.tokenUrl, { method: 'POST', body: new URLSearchParams(form) });
    };

    const code = await newCode();
    expect(claimsOf((await (await exchange(code, verifier)).json()).id_token)).toMatchObject(
      claims,
    );
    expect((await exchange(code, verifier)).status).toBe(400);
    expect((await exchange(await newCode(), 'another')).status).toBe(400);
  });

  test('returns to no link but the app’s own', async () => {
    expect(await authorize({ response_type: 'id_token', redirect_uri: 'other://app' })).toBeNull();
  });
}
