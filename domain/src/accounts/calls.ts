import * as v from 'valibot';
import { action, noInput, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import { digitsField, emailField, mediaKeyField, paragraphsField } from '../fields';
import { LOCALES } from '../locale';
import { MINUTE, SECOND } from '../time';
import { nicknameField } from './nicknames';

export type AccountRefusal =
  | 'code_length' // {length}
  | 'code_wrong' // {count} tries left
  | 'code_expired'
  | 'code_tries_used'
  | 'mail_not_sent'
  | 'sign_in_refused'
  | 'email_not_verified'
  | 'terms_not_accepted'
  | 'age_not_confirmed'
  | 'nickname_taken'
  | 'nickname_characters'
  | 'nickname_imitates'
  | 'deletion_while_suspended'
  | 'deletion_with_open_order'
  | 'deletion_with_unsent_payout';

export const SIGN_IN_CODE = {
  length: 6,
  lifetime: 10 * MINUTE,
  tries: 5,
  resendAfter: 30 * SECOND,
};

export const signInCodeField = v.pipe(
  digitsField,
  v.length(SIGN_IN_CODE.length, problem('code_length', { length: SIGN_IN_CODE.length })),
);

export const MAX_BIO_LENGTH = 160;
export const bioField = paragraphsField({ min: 0, max: MAX_BIO_LENGTH });

export const consentField = (refusal: AccountRefusal) =>
  v.pipe(v.boolean(problem(refusal)), v.value(true, problem(refusal)));

export const accountActions = {
  serverTime: action({ access: 'anyone', input: noInput, result: returns<{ readAt: Date }>() }),

  requestCode: action({
    access: 'anyone',
    input: v.object({ email: emailField, locale: v.optional(v.picklist(LOCALES), 'ko') }),
    result: returns<{ resendAt: Date }>(),
  }),

  verifyCode: action({
    access: 'anyone',
    input: v.object({ email: emailField, code: signInCodeField }),
    result: returns<{ token: string }>(),
  }),

  createProfile: action({
    access: 'signed_in',
    input: v.object({
      nickname: nicknameField,
      /** The terms, the privacy policy, and being 14 or over. */
      acceptTerms: consentField('terms_not_accepted'),
      locale: v.optional(v.picklist(LOCALES), 'ko'),
    }),
    rateLimit: { calls: 60, minutes: 60 },
  }),

  changeNickname: action({
    access: 'member',
    input: v.object({ nickname: nicknameField }),
    rateLimit: { calls: 30, minutes: 60 },
  }),

  changeAvatar: action({
    access: 'member',
    input: v.object({ avatarKey: v.nullable(mediaKeyField) }),
  }),

  /** Open to a caller whose profile is already gone, so that a repeat succeeds. */
  deleteAccount: action({ access: 'signed_in', input: noInput }),
};
