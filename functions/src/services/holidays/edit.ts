import { CALENDAR_ID, Refusal, type HolidayImport, type Holidays } from '@danchu/domain';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { readPastedTable } from './pastedTable';
import { readHolidays } from './table';

/** Some forty years, which keeps the table well inside one document. */
const MAX_HOLIDAYS = 1_000;

function store(tx: Tx, holidays: Holidays) {
  if (Object.keys(holidays).length > MAX_HOLIDAYS)
    throw new Refusal('too_many_holidays', { max: MAX_HOLIDAYS });
  tx.set('calendars', CALENDAR_ID, { holidays });
}

function compare(table: Holidays, text: string): HolidayImport {
  const { holidays, skippedLines } = readPastedTable(text);
  return {
    skippedLines,
    holidays: holidays.map(({ day, name }) => {
      const known = table[day];
      if (known === undefined) return { day, name, change: 'added' };
      return name && name !== known
        ? { day, name, change: 'renamed' }
        : { day, name: known, change: 'none' };
    }),
  };
}

export const saveHoliday: Handler<'admin', 'saveHoliday'> = (ctx, _operator, { day, name }) =>
  transact(ctx, async (tx) => store(tx, { ...(await readHolidays(tx)), [day]: name }));

export const removeHoliday: Handler<'admin', 'removeHoliday'> = (ctx, _operator, { day }) =>
  transact(ctx, async (tx) => {
    const others = Object.entries(await readHolidays(tx)).filter(([other]) => other !== day);
    store(tx, Object.fromEntries(others));
  });

export const previewHolidays: Handler<'admin', 'previewHolidays'> = async (
  ctx,
  _operator,
  { text },
) => compare(await readHolidays(ctx.db), text);

export const importHolidays: Handler<'admin', 'importHolidays'> = (ctx, _operator, { text }) =>
  transact(ctx, async (tx) => {
    const table = await readHolidays(tx);
    const imported = compare(table, text);
    const entries = imported.holidays.map(({ day, name }) => [day, name] as const);
    store(tx, { ...table, ...Object.fromEntries(entries) });
    return imported;
  });
