import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { problem } from '../calls/refusals';
import { lineField } from '../fields';
import type { Day } from '../time';

const YEAR_FIRST = /^(\d{4}) ?[-./년] ?(\d{1,2}) ?[-./월] ?(\d{1,2}) ?[.일]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2}) ?[-./] ?(\d{1,2}) ?[-./] ?(\d{4})\.?$/;
const SHORT_YEAR = /^(\d{1,2}) ?[-./] ?(\d{1,2}) ?[-./] ?(\d{1,2})\.?$/;

/** Each spelling, with every order in which its parts may be year, month and day. */
const SPELLINGS: [RegExp, string[]][] = [
  [YEAR_FIRST, ['$1 $2 $3']],
  [COMPACT, ['$1 $2 $3']],
  [YEAR_LAST, ['$3 $1 $2', '$3 $2 $1']],
  [SHORT_YEAR, ['20$1 $2 $3', '20$3 $1 $2', '20$3 $2 $1']],
];

const twoDigits = (part: number) => String(part).padStart(2, '0');

function existingDay(parts: string): Day[] {
  const [year = 0, month = 0, day = 0] = parts.split(' ').map(Number);
  const exists = year >= 2000 && year < 2100 && isExists(year, month - 1, day);
  return exists ? [`${year}-${twoDigits(month)}-${twoDigits(day)}`] : [];
}

/** Every day that a typed date can mean: none if it is no date, several if it is ambiguous (`3/5/2027`). */
export function readingsOfDate(typed: string): Day[] {
  const text = typed
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .trim();
  const readings = SPELLINGS.filter(([spelling]) => spelling.test(text)).flatMap(
    ([spelling, orders]) => orders.flatMap((order) => existingDay(text.replace(spelling, order))),
  );
  return [...new Set(readings)];
}

export const typedDayField = v.pipe(
  lineField({ max: 30 }),
  v.transform(readingsOfDate),
  v.minLength(1, problem('unreadable_date')),
  v.maxLength(1, problem('ambiguous_date')),
  v.transform(([day = '']): Day => day),
);
