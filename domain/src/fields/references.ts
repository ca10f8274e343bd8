import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { problem } from '../calls/refusals';

/** A document id: it can hold no path, and none of the forms that Firestore reserves. */
export const idField = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,199}$/));

/** `<uploader's uid>/<name>`. */
export const mediaKeyField = v.pipe(v.string(), v.regex(/^[\w-]{1,128}\/[\w-][\w.-]{0,99}$/));

export const uploaderOf = (mediaKey: string): string => mediaKey.slice(0, mediaKey.indexOf('/'));

export const MAX_PHOTOS = 10;

export const photoKeysField = ({ min, max = MAX_PHOTOS }: { min: 0 | 1; max?: number }) =>
  v.pipe(
    v.array(mediaKeyField),
    v.minLength(min, problem('required')),
    v.maxLength(max, problem('too_many_photos', { max })),
  );

/** An ISO time with its offset. */
export const timeField = v.pipe(
  v.string(problem('required')),
  v.isoTimestamp(problem('invalid_time')),
  v.transform((text) => parseISO(text)),
  v.check((time) => isValid(time), problem('invalid_time')),
  v.minValue(new Date('2000-01-01'), problem('invalid_time')),
  v.maxValue(new Date('2200-01-01'), problem('invalid_time')),
);
