import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { problem } from '../calls/refusals';
import {
  choiceField,
  idField,
  lineField,
  paragraphsField,
  photoKeysField,
  reasonField,
  requiredNumericInput,
} from '../fields';
import { parseFollowers, PLATFORM_IDS, readProfile } from './handles';
import { REPORT_OUTCOMES, REPORT_REASONS, REPORT_SUBJECTS } from './reports';

export type TrustRefusal =
  | 'invalid_handle'
  | 'unknown_platform'
  | 'not_a_profile_link'
  | 'invalid_follower_count'
  | 'handle_taken'
  | 'already_verified'
  | 'operator_cannot_apply'
  | 'already_decided'
  | 'own_case'
  | 'order_not_confirmed'
  | 'already_reviewed'
  | 'already_answered'
  | 'seller_left'
  | 'fake_report_too_late' // {days}
  | 'cannot_report_self'
  | 'cannot_block_self'
  | 'too_many_blocked'; // {max}

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 300;
export const MAX_REPORT_LENGTH = 1_000;
export const MAX_BLOCKED = 200;

const MAX_FOLLOWER_CLAIM = 1_000_000_000;
const REPORT_LIMIT = { calls: 30, minutes: 60 };

const optionalText = (max: number) => v.nullish(paragraphsField({ min: 0, max }), '');
const optionalReason = optionalText(500);

const applicationSchema = v.pipe(
  v.object({
    platform: v.nullish(choiceField(PLATFORM_IDS), null),
    socialHandle: lineField({ max: 500 }),
    followerClaim: v.pipe(
      requiredNumericInput,
      v.transform(parseFollowers),
      v.number(problem('invalid_follower_count')),
      v.maxValue(MAX_FOLLOWER_CLAIM, problem('invalid_follower_count')),
    ),
  }),
  v.rawTransform(({ dataset: { value: input }, addIssue, NEVER }) => {
    const { socialHandle: value, platform, followerClaim } = input;
    const profile = readProfile(value, platform);
    if (typeof profile === 'object') {
      return { platform: profile.platform, socialHandle: profile.handle, followerClaim };
    }
    addIssue({
      message: problem(profile),
      path: [{ type: 'object', origin: 'value', input, key: 'socialHandle', value }],
    });
    return NEVER;
  }),
);

const onSeller = action({ access: 'member', input: v.object({ sellerId: idField }) });

export const trustActions = {
  apply: action({
    access: 'member',
    rateLimit: { calls: 30, minutes: 60 },
    input: applicationSchema,
    result: returns<{ applicationId: string }>(),
  }),
  writeReview: action({
    access: 'member',
    input: v.object({
      orderId: idField,
      rating: v.pipe(
        v.number(problem('required')),
        v.integer(),
        v.minValue(1, problem('required')),
        v.maxValue(MAX_RATING),
      ),
      asDescribed: v.boolean(problem('required')),
      text: optionalText(MAX_REVIEW_LENGTH),
    }),
  }),
  answerReview: action({
    access: 'member',
    input: v.object({ reviewId: idField, text: paragraphsField({ max: MAX_REVIEW_LENGTH }) }),
  }),
  report: action({
    access: 'member',
    rateLimit: REPORT_LIMIT,
    input: v.pipe(
      v.object({
        subject: choiceField(REPORT_SUBJECTS),
        subjectId: idField,
        reason: choiceField(REPORT_REASONS),
        note: optionalText(MAX_REPORT_LENGTH),
      }),
      v.forward(
        v.check(({ reason, note }) => reason !== 'other' || note !== '', problem('required')),
        ['note'],
      ),
    ),
  }),
  reportFake: action({
    access: 'member',
    rateLimit: REPORT_LIMIT,
    input: v.object({
      orderId: idField,
      note: paragraphsField({ max: MAX_REPORT_LENGTH }),
      photoKeys: photoKeysField({ min: 1 }),
    }),
  }),
  block: onSeller,
  unblock: onSeller,
};

export const trustAdminActions = {
  decideApplication: action({
    access: 'operator',
    input: v.pipe(
      v.object({ applicationId: idField, approve: v.boolean(), reason: optionalReason }),
      v.forward(
        v.check(({ approve, reason }) => approve || reason !== '', problem('required')),
        ['reason'],
      ),
    ),
  }),
  revokeInfluencer: action({
    access: 'operator',
    input: v.object({ userId: idField, reason: reasonField }),
  }),
  decideReport: action({
    access: 'operator',
    input: v.pipe(
      v.object({ caseId: idField, outcome: choiceField(REPORT_OUTCOMES), reason: optionalReason }),
      v.forward(
        v.check(
          ({ outcome, reason }) => outcome === 'dismiss' || reason !== '',
          problem('required'),
        ),
        ['reason'],
      ),
    ),
  }),
  decideSuspension: action({
    access: 'operator',
    input: v.object({
      sellerId: idField,
      outcome: choiceField(['reinstate', 'ban']),
      reason: reasonField,
    }),
  }),
};
