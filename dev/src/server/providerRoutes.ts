import { createHash, randomUUID } from 'node:crypto';
import { emailField } from '@danchu/domain';
import { Router, type Request } from 'express';
import * as v from 'valibot';
import { HttpError } from '../httpError';
import { appLinkPrefixesOf, type Place } from '../place';
import { fieldsOf } from './forms';
import { providerPage } from './pages/providerPage';

const sha256 = (text: string) => createHash('sha256').update(text).digest('base64url');

/** Unsigned, which only the Auth emulator accepts. */
const unsignedToken = (claims: object) =>
  [{ alg: 'none', typ: 'JWT' }, claims]
    .map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`)
    .join('');

/** OpenID Connect as Google and Apple speak it: an ID token in the fragment, or a code with PKCE. */
export function providerRoutes(place: Place) {
  const unusedCodes = new Map<string, { idToken: string; challenge: string }>();
  const isAppLink = (link: string) =>
    appLinkPrefixesOf(place).some((prefix) => link.startsWith(prefix));

  const askedIn = ({ params, query }: Request) =>
    fieldsOf(
      { ...query, ...params },
      {
        provider: v.picklist(['google', 'apple']),
        client_id: v.string(),
        redirect_uri: v.pipe(v.string(), v.check(isAppLink, 'Not one of the app’s links')),
        response_type: v.string(),
        state: v.string(),
        nonce: v.optional(v.string()),
        code_challenge: v.optional(v.string(), ''),
      },
    );

  return Router()
    .get('/:provider/authorize', (request, response) => {
      const { provider, redirect_uri, state } = askedIn(request);
      const cancelUrl = `${redirect_uri}?${new URLSearchParams({ error: 'access_denied', state })}`;
      const locale = request.acceptsLanguages('en', 'ko') === 'ko' ? 'ko' : 'en';
      response.send(providerPage(provider, locale, cancelUrl));
    })
    .post('/:provider/authorize', (request, response) => {
      const { provider, redirect_uri, state, nonce, ...asked } = askedIn(request);
      const { email } = fieldsOf(request.body, { email: emailField });
      const identity = { sub: sha256(provider + email), email, email_verified: true };
      const idToken = unsignedToken({ ...identity, aud: asked.client_id, nonce });

      if (asked.response_type !== 'code') {
        const fragment = new URLSearchParams({ id_token: idToken, state });
        return response.redirect(303, `${redirect_uri}#${fragment}`);
      }
      const code = randomUUID();
      unusedCodes.set(code, { idToken, challenge: asked.code_challenge });
      response.redirect(303, `${redirect_uri}?${new URLSearchParams({ code, state })}`);
    })
    .post('/:provider/token', ({ body }, response) => {
      const { code, code_verifier } = fieldsOf(body, {
        code: v.string(),
        code_verifier: v.string(),
      });
      const grant = unusedCodes.get(code);
      unusedCodes.delete(code);
      if (grant?.challenge !== sha256(code_verifier)) throw new HttpError(400, 'invalid_grant');
      response.json({ token_type: 'Bearer', access_token: randomUUID(), id_token: grant.idToken });
    });
}
