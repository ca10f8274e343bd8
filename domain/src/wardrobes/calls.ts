import * as v from 'valibot';
import type { User } from '../accounts/documents';
import { action, returns, type RateLimit } from '../calls/action';
import { problem } from '../calls/refusals';
import { idField, lineField, mediaKeyField } from '../fields';
import { NOTICE_TOPICS } from '../notices/notice';
import { MAX_FOLLOWS } from './documents';
import { heightField, styleTagsField } from './fields';

export type WardrobeRefusal =
  | 'cannot_follow_self'
  | 'cannot_be_followed'
  | 'too_many_follows' // {max}
  | 'not_following'
  | 'too_many_pins' // {max}
  | 'too_many_tags' // {max}
  | 'tag_too_long' // {max}
  | 'invalid_height'; // {min, max}

/** Room to follow the most that anyone may, twice over, in one sitting. */
const FOLLOW_RATE: RateLimit = { calls: 2 * MAX_FOLLOWS, minutes: 60 };

const followStep = action({
  access: 'member',
  rateLimit: FOLLOW_RATE,
  input: v.object({ influencerId: idField }),
  /** A follower count taken from then on includes this change. */
  result: returns<{ changedAt: Date }>(),
});

const usualSizeField = v.nullish(lineField({ min: 0, max: 10 }), '');

export const wardrobeStyleSchema = v.object({
  styleTags: styleTagsField,
  heightCm: heightField,
  usualSizes: v.object({ top: usualSizeField, bottom: usualSizeField, shoes: usualSizeField }),
});

export const wardrobeActions = {
  follow: followStep,
  unfollow: followStep,
  mute: action({
    access: 'member',
    rateLimit: FOLLOW_RATE,
    input: v.object({ influencerId: idField, muted: v.boolean(problem('required')) }),
  }),
  /** What these influencers have listed so far is no longer new to the caller. */
  markSeen: action({
    // It updates only the caller's existing follows, so `member` would add a read and no protection.
    access: 'signed_in',
    rateLimit: FOLLOW_RATE,
    input: v.object({ influencerIds: v.pipe(v.array(idField), v.maxLength(MAX_FOLLOWS)) }),
  }),
  /** Changes only the fields that are given. */
  editWardrobe: action({
    access: 'member',
    input: v.partial(
      v.object({ ...wardrobeStyleSchema.entries, coverKey: v.nullable(mediaKeyField) }),
    ),
  }),
  pin: action({
    access: 'member',
    input: v.object({ itemId: idField, pinned: v.boolean(problem('required')) }),
  }),
  /** The most followed first. */
  findInfluencers: action({
    access: 'anyone',
    input: v.object({
      text: v.nullish(lineField({ min: 0, max: 200 }), ''),
      cursor: v.nullish(v.pipe(v.string(), v.regex(/^\d{1,12}:[A-Za-z0-9][\w-]{0,127}$/)), null),
    }),
    result: returns<{ influencers: User[]; cursor: string | null }>(),
  }),
  /** A single notification is marked by its reader's own write. */
  markAllRead: action({
    access: 'member',
    input: v.object({ topic: v.nullish(v.picklist(NOTICE_TOPICS), null) }),
  }),
};
