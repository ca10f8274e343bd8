import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { normalizeNumericInput, requiredNumericInput } from './numericInput';

// A Korean Windows keyboard's ₩ key types a backslash.
const TYPED_WON = /^(?:[₩\\]|KRW)? ?(\d+|\d{1,3}(?:[, ]\d{3})+) ?(?:원|won|KRW)?$/i;

/** Whole won as people type it, or null where it is ambiguous (`35.000`, `3,50`, `3.5만`). */
export function parseWon(typed: string | number): number | null {
  if (typeof typed === 'number') return Number.isInteger(typed) ? typed : null;
  const figure = TYPED_WON.exec(normalizeNumericInput(typed))?.[1];
  return figure === undefined ? null : Number(figure.replace(/\D/g, ''));
}

export const wonField = ({ min, max }: { min: number; max: number }) =>
  v.pipe(
    requiredNumericInput,
    v.transform(parseWon),
    v.number(problem('not_whole_won')),
    v.minValue(min, problem('amount_too_low', { minWon: min })),
    v.maxValue(max, problem('amount_too_high', { maxWon: max })),
  );

export const priceField = wonField({ min: 1_000, max: 50_000_000 });
export const shippingFeeField = wonField({ min: 0, max: 50_000 });
