import { readingsOfDate, type Day } from '@danchu/domain';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const WEEKDAY =
  '[월화수목금토일](?:요일)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?';
const WEEKDAY_OR_MIDNIGHT = new RegExp(
  `(?:[ (]{1,2}(?:${WEEKDAY})\\)?|[ T]0?0:00(?::00(?:\\.0+)?)?(?:Z|\\+09:00)?)$`,
  'i',
);
const MAX_DATE_CELL_LENGTH = 60;
const WITH_MONTH_NAME = ['MMMM d, yyyy', 'd MMMM yyyy', 'd-MMMM-yyyy'];

/** Loose on purpose: a mistyped date must be refused, not skipped as a title. */
const DATE_LIKE = /^(?:\d{3,5} ?[-./년] ?)?\d{1,2} ?[-./월] ?\d|^\d{1,2}-[a-z]{3}|^\d{5,9}$/i;

/** What other columns hold: weekdays, running numbers, times and flags. */
const NO_NAME = new RegExp(`^(?:\\(?(?:${WEEKDAY})\\)?|[\\d:.]*|true|false|[yn])$`, 'i');

/** The days that a spreadsheet's cell can mean. */
export function readingsOf(cell: string): Day[] {
  if (cell.length > MAX_DATE_CELL_LENGTH) return [];
  const text = cell.normalize('NFKC').replace(WEEKDAY_OR_MIDNIGHT, '');
  const formats = /[a-z].*\d{4}$/i.test(text.slice(-20)) ? WITH_MONTH_NAME : [];
  const named = formats.map((format) => parse(text, format, 0)).find(isValid);
  return readingsOfDate(named ? formatISO(named, { representation: 'date' }) : text);
}

export const isDate = (cell: string): boolean => readingsOf(cell).length > 0;
export const isDateLike = (cell: string): boolean => DATE_LIKE.test(cell) || isDate(cell);
export const isName = (cell: string): boolean => !NO_NAME.test(cell) && !isDate(cell);
