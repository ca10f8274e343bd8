import { Refusal } from '@danchu/domain';

const MAX_INPUT_DEPTH = 8;
/** In UTF-16 code units of JSON. */
const MAX_INPUT_LENGTH = 200_000;

const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)));

/** The refusal for request data that no action accepts, or null if it is safe to parse. */
export function findLimitViolation(data: unknown): Refusal | null {
  if (exceedsDepth(data, MAX_INPUT_DEPTH)) return new Refusal('input_too_large');
  const json = JSON.stringify(data ?? null);
  if (json.length > MAX_INPUT_LENGTH) return new Refusal('input_too_large');
  // The callable protocol reserves this key. Quotes inside a string are escaped, so text cannot match.
  if (json.includes('"@type":')) {
    return new Refusal('invalid_input', { field: '', problem: 'invalid_value' });
  }
  return null;
}
