const MAX_NUMERIC_INPUT_LENGTH = 40;

/**
 * A typed number as trimmed text with ASCII digits. Oversized input is returned as it is, for the
 * caller's pattern or range to refuse, because normalization is quadratic in the worst case.
 */
export function normalizeNumericInput(input: string | number): string {
  const text = String(input).trim();
  return text.length > MAX_NUMERIC_INPUT_LENGTH ? text : text.normalize('NFKC');
}
