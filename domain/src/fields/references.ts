import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { problem } from '../calls/refusals';

/** A document id: it can hold no path, and none of the forms that Firestore reserves. */
export const idField = v.pipe(v.string(), v.maxLength(400), v.regex(/^(?!__.*__$)[\w-][\w.-]*$/));

/** An id that the client chooses. It is shorter, so that ids composed from it still fit `idField`. */
export const newIdField = v.pipe(idField, v.maxLength(128));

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

const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d(?::?\d\d)?)$/;

/** An ISO 8601 time with its offset, up to the last that Firestore can store. */
export const timeField = v.pipe(
  v.string(problem('required')),
  v.regex(ISO_TIME, problem('invalid_time')),
  v.transform((text) => parseISO(text)),
  v.check((time) => isValid(time), problem('invalid_time')),
  v.minValue(new Date('1970-01-01T00:00:00Z'), problem('invalid_time')),
  v.maxValue(new Date('9999-12-31T23:59:59.999Z'), problem('invalid_time')),
);
