import * as v from 'valibot';
import type { Context } from '../../core/context';

const answerSchema = v.object({
  /** `<random>~<the app's sign-in link>` */
  state: v.string(),
  id_token: v.optional(v.string()),
  error: v.optional(v.string()),
});

/**
 * Apple gives an e-mail address only by a form post, which no app can receive. This turns the post
 * into a link back to the app. Null unless the link is the app's own, since it carries the token.
 */
export function signInReturnLink({ webUrl, appLinkPrefixes }: Context, form: unknown) {
  const answer = v.safeParse(answerSchema, form);
  if (!answer.success) return null;
  const link = [`${webUrl}/`, ...appLinkPrefixes]
    .map((prefix) => `${prefix}sign-in`)
    .find((ours) => answer.output.state.endsWith(`~${ours}`));
  return link ? `${link}#${new URLSearchParams(answer.output)}` : null;
}
