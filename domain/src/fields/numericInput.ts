import * as v from 'valibot';
import { problem } from '../calls/refusals';

const MAX_NUMERIC_INPUT_LENGTH = 40;

/**
 * A typed number as trimmed text with ASCII digits. Oversized input is returned as it is, for the
 * caller's pattern or range to refuse, because normalization is quadratic in the worst case.
 */
export function normalizeNumericInput(input: string | number): string {
  const text = String(input).trim();
  return text.length > MAX_NUMERIC_INPUT_LENGTH ? text : text.normalize('NFKC');
}

const isBlank = (input: string | number) => String(input).trim() === '';

/** The first step of a required numeric field: a number, or text that is not blank. */
export const requiredNumericInput = v.pipe(
  v.union([v.string(), v.number()], problem('required')),
  v.check((input) => !isBlank(input), problem('required')),
);

/** Gives null for missing or blank input, and checks any other with `field`. */
export const optionalNumericInput = (field: v.GenericSchema<string | number, number>) =>
  v.pipe(
    v.nullish(v.union([v.string(), v.number()]), ''),
    v.transform((input) => (isBlank(input) ? null : input)),
    v.nullable(field),
  );
