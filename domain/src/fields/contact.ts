import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { lineField } from './text';

const withoutSeparators = v.pipe(
  lineField({ max: 40 }),
  v.transform((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}−.()]/gu, '')),
);

/** A tracking, account or postal number: spaces, hyphens and full-width digits are fine. */
export const digitsField = v.pipe(withoutSeparators, v.regex(/^\d+$/, problem('digits_only')));

/** `rfcEmail` alone also accepts stray dots, and a domain with no top-level part. */
const ROUTABLE_EMAIL = /^[^.@]+(?:\.[^.@]+)*@.+\.[a-z][a-z\d-]+$/;

export const emailField = v.pipe(
  lineField({ max: 254 }),
  v.transform((typed) => typed.normalize('NFKC').toLowerCase()),
  v.rfcEmail(problem('invalid_email')),
  v.regex(ROUTABLE_EMAIL, problem('invalid_email')),
);

const KOREAN_PHONE = /^(010(?=\d{8}$)|01[16-9]|02|050\d|0[3-7]\d)(\d{3,4})(\d{4})$/;

/** A Korean number in any usual spelling, kept as `010-1234-5678`. */
export const phoneField = v.pipe(
  withoutSeparators,
  v.transform((typed) => typed.replace(/^\+?820?/, '0')),
  v.regex(KOREAN_PHONE, problem('invalid_phone')),
  v.transform((digits) => digits.replace(KOREAN_PHONE, '$1-$2-$3')),
);

export const postalAddressSchema = v.object({
  recipient: lineField({ max: 30 }),
  phone: phoneField,
  postcode: v.pipe(withoutSeparators, v.regex(/^\d{5}$/, problem('invalid_postcode'))),
  line1: lineField({ max: 100 }),
  line2: v.nullish(lineField({ min: 0, max: 100 }), ''),
});

export type PostalAddress = v.InferOutput<typeof postalAddressSchema>;
