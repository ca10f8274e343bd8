import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { normalizeNumericInput, requiredNumericInput } from './numericInput';

const TYPED_COUNT = /^(\d+|\d{1,3}(?:,\d{3})+) ?[%명개회번]?$/;

function parseCount(typed: string | number): number | null {
  const figure = TYPED_COUNT.exec(normalizeNumericInput(typed))?.[1];
  return figure === undefined ? null : Number(figure.replace(/,/g, ''));
}

/** A whole number from 1 up, as people type it: `1,000`, `3명`, `20%`. */
export const countField = ({ max }: { max: number }) => {
  const outOfRange = problem('count_out_of_range', { max });
  return v.pipe(
    requiredNumericInput,
    v.transform(parseCount),
    v.number(outOfRange),
    v.minValue(1, outOfRange),
    v.maxValue(max, outOfRange),
  );
};
