import { readHolidays } from '@danchu/functions/services/holidays/table';
import { expect, test } from 'vitest';
import { openShop, refusalOf } from '../support/shop';

const TABLE = '날짜\t이름\n2028. 1. 1.\t신정\n20261225\t크리스마스\n2026.10.9\t한글날';

test('a preview changes nothing, and the import then loses no other date', async () => {
  const shop = openShop();
  const operator = await shop.operator();
  const known = await readHolidays(shop.db);

  expect(await operator.call('admin', 'previewHolidays', { text: TABLE })).toEqual({
    holidays: [
      { day: '2026-10-09', name: '한글날', change: 'none' },
      { day: '2026-12-25', name: '크리스마스', change: 'renamed' },
      { day: '2028-01-01', name: '신정', change: 'added' },
    ],
    skippedLines: [1],
  });
  expect(await readHolidays(shop.db)).toEqual(known);
  expect(await shop.all('operatorLog')).toEqual([]);

  await operator.call('admin', 'importHolidays', { text: TABLE });
  await operator.call('admin', 'importHolidays', { text: '2026-10-09' });
  expect(await readHolidays(shop.db)).toEqual({
    ...known,
    '2026-12-25': '크리스마스',
    '2028-01-01': '신정',
  });
});

test('an ambiguous date is named with its line, and nothing changes', async () => {
  const shop = openShop();
  const operator = await shop.operator();
  const text = `${TABLE}\n\n03/05/2028\t임시공휴일`;

  expect(await refusalOf(operator.call('admin', 'importHolidays', { text }))).toEqual({
    code: 'ambiguous_date_on_line',
    line: 6,
    value: '03/05/2028',
  });
  expect(await readHolidays(shop.db)).not.toHaveProperty('2028-01-01');
});

test('a holiday added or removed by hand decides the payout day', async () => {
  const shop = openShop();
  const operator = await shop.operator();
  const nextPayoutDay = async () =>
    (await shop.get('payouts', (await shop.order('confirmed')).orderId)).scheduledFor;

  await operator.call('admin', 'saveHoliday', { day: '2026. 5. 12.', name: '임시공휴일' });
  expect(await nextPayoutDay()).toBe('2026-05-13');

  await operator.call('admin', 'removeHoliday', { day: '2026-05-12' });
  expect(await nextPayoutDay()).toBe('2026-05-12');
});
