import { holidayNameField, MAX_HOLIDAY_NAME_LENGTH, Refusal, type Day } from '@danchu/domain';
import Papa from 'papaparse';
import * as v from 'valibot';
import { isDate, isDateLike, isName, readingsOf } from './cells';

interface Row {
  line: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', ',', '|'];
const QUOTED_LENGTH = 40;

const DATE_HEADING = /date|^day$|날짜|일자|시작일/i;
const NAME_HEADING = /subject|name|title|summary|이름|명칭|휴일명|제목/i;
const END_OF_RANGE = /^[~∼] ?\d|^\p{Pd} ?\d+[-./]\d/u;
const DATE_THEN_NAME = /^(\d{8}|\d{4}\D{1,2}\d{1,2}\D{1,2}\d{1,2}[.일]?) (.+)$/;

const filled = ({ cells }: Row) => cells.filter((cell) => cell !== '');

const isHeader = (row: Row) =>
  filled(row).length > 1 &&
  [DATE_HEADING, NAME_HEADING].every((heading) => row.cells.some((cell) => heading.test(cell))) &&
  !row.cells.some(isDateLike);

function split(text: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  let nextLine = 1;
  const rows = data.map((cells): Row => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) };
  });
  const separated = rows.flatMap(({ cells }) => (cells.length > 1 ? cells : []));
  return {
    rows: rows.filter((row) => filled(row).length > 0),
    brokenRow: rows[errors[0]?.row ?? -1],
    fit: separated.filter(isDate).length + separated.filter(isDateLike).length,
  };
}

/** A list typed by hand has only a space between date and name. */
function withNameApart(row: Row): Row {
  const parts = row.cells.length === 1 && DATE_THEN_NAME.exec(row.cells.join(''));
  return parts ? { ...row, cells: parts.slice(1) } : row;
}

/** Papa's own guess at the delimiter gives up on two columns under a title, so the dates decide. */
function rowsOf(text: string): Row[] {
  const lines = text.replace(/\r\n?/g, '\n');
  const { rows, brokenRow } = DELIMITERS.map((delimiter) => split(lines, delimiter)).reduce(
    (best, other) => (other.fit > best.fit ? other : best),
  );
  if (brokenRow) throw new Refusal('unclosed_quote_on_line', { line: brokenRow.line });
  return rows.map(withNameApart);
}

function dayIn(row: Row): Day {
  const { line, cells } = row;
  const dates = cells.filter(isDate);
  const cell = dates[0] ?? cells.find(isDateLike) ?? filled(row).join(' ');
  const place = { line, value: cell.slice(0, QUOTED_LENGTH) };

  const [day, otherReading] = readingsOf(cell);
  if (!day) throw new Refusal('unreadable_date_on_line', place);
  if (otherReading) throw new Refusal('ambiguous_date_on_line', place);
  const hasOtherDay = dates.some((date) => !readingsOf(date).includes(day));
  if (hasOtherDay || cells.some((text) => END_OF_RANGE.test(text)))
    throw new Refusal('several_dates_on_line', { line });
  return day;
}

/** Where a table has names in several languages, the Korean one is taken. */
function nameIn({ cells }: Row, header: Row | undefined): string {
  const headed = cells.filter((_, column) => NAME_HEADING.test(header?.cells[column] ?? ''));
  const names = (headed.some(isName) ? headed : cells).filter(isName);
  return names.find((name) => /\p{Script=Hangul}/u.test(name)) ?? names[0] ?? '';
}

/** Two holidays can fall on one day. */
function joinNames(earlier: string | undefined, name: string, line: number): string {
  const both = earlier?.includes(name) ? earlier : [earlier, name].filter(Boolean).join(' · ');
  const checked = v.safeParse(holidayNameField, both);
  if (checked.success) return checked.output;
  throw new Refusal('name_too_long_on_line', { line, max: MAX_HOLIDAY_NAME_LENGTH });
}

/** Reads holidays from a CSV file or from cells copied out of a spreadsheet. One bad row refuses it all. */
export function readPastedTable(text: string) {
  const rows = rowsOf(text);
  const header = rows.find(isHeader);
  const names = new Map<Day, string>();
  const skippedLines: number[] = [];

  for (const row of rows) {
    // Above the header even a date is no holiday: it says when the sheet was made.
    const isTitle = header !== undefined && row.line < header.line;
    const isNote = (names.size === 0 || filled(row).length === 1) && !row.cells.some(isDateLike);
    if (isTitle || isNote || isHeader(row)) {
      skippedLines.push(row.line);
    } else {
      const day = dayIn(row);
      names.set(day, joinNames(names.get(day), nameIn(row, header), row.line));
    }
  }

  if (names.size === 0) throw new Refusal('no_holidays_found');
  const holidays = [...names].sort().map(([day, name]) => ({ day, name }));
  return { holidays, skippedLines };
}
