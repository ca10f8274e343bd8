import { describe, expect, it } from 'vitest';
import { readPastedTable } from './pastedTable';

const holidays = [
  { day: '2028-05-02', name: '부처님 오신 날' },
  { day: '2028-12-25', name: '성탄절' },
];

describe('a pasted holiday table', () => {
  it.each([
    ['a CSV file', '\uFEFFDate,Name\r\n2028-05-02,부처님 오신 날\r\n2028-12-25,성탄절\r\n'],
    [
      'semicolons under a title',
      '2028년 공휴일, 은행\n\n날짜;이름\n2028.5.2;부처님 오신 날\n;\n2028.12.25;성탄절',
    ],
    ['a dated title', '작성일,2027-11-30\n날짜,이름\n2028-05-02,부처님 오신 날\n2028-12-25,성탄절'],
    ['tabs', '2028. 5. 2.\t부처님 오신 날\n\n2028. 12. 25.\t성탄절\n이상'],
    [
      'other columns',
      'seq,kind,dateName,locdate\n1,공휴일,부처님 오신 날,20280502\n2,공휴일,성탄절,20281225',
    ],
    ['weekdays', '2028년 5월 2일 (화),화,부처님 오신 날\n2028년 12월 25일 월요일,월,성탄절'],
    [
      'two languages',
      'name_en,name_ko,date\nVesak,부처님 오신 날,2 May 2028\nChristmas,성탄절,"Dec 25, 2028"',
    ],
    ['a typed list', '２０２８－１２－２５, 성탄절\n2028-05-02 부처님 오신 날'],
    [
      'midnight and a repeated row',
      '2028-05-02 00:00:00,부처님 오신 날\n25/12/2028,성탄절\n12/25/2028,성탄절',
    ],
    ['decomposed Hangul', '2028-05-02,부처님 오신 날\n2028년 12월 25일,성탄절'.normalize('NFD')],
  ])('reads %s', (_form, text) => {
    expect(readPastedTable(text).holidays).toEqual(holidays);
  });

  it('joins two holidays on one day, and says which lines it skipped', () => {
    expect(readPastedTable('휴일\n\n날짜,이름\n2028-10-03,개천절\n2028-10-03,추석')).toEqual({
      holidays: [{ day: '2028-10-03', name: '개천절 · 추석' }],
      skippedLines: [1, 3],
    });
  });

  it.each([
    [
      'Title\n\n2028-01-01,"a\nb"\n03/05/2028,c',
      'ambiguous_date_on_line',
      { line: 5, value: '03/05/2028' },
    ],
    ['28.05.02,a', 'ambiguous_date_on_line', { line: 1, value: '28.05.02' }],
    ['2028-02-30,a\n2028-03-01,b', 'unreadable_date_on_line', { line: 1, value: '2028-02-30' }],
    ['5월 5일,어린이날', 'unreadable_date_on_line', { line: 1, value: '5월 5일' }],
    ['Date,Name\n46878,a', 'unreadable_date_on_line', { line: 2, value: '46878' }],
    ['2028-01-01,a\n미정,선거일', 'unreadable_date_on_line', { line: 2, value: '미정 선거일' }],
    ['2028-10-02,2028-10-04,추석', 'several_dates_on_line', { line: 1 }],
    ['2028-10-02 ~ 2028-10-04 추석', 'several_dates_on_line', { line: 1 }],
    ['2028-01-01,a\n2028-03-01,"b\n2028-05-05,c', 'unclosed_quote_on_line', { line: 2 }],
    [`2028-01-01,${'가'.repeat(81)}`, 'name_too_long_on_line', { line: 1, max: 80 }],
    ['Date,Name\n', 'no_holidays_found', {}],
  ])('refuses %j', (text, code, values) => {
    expect(() => readPastedTable(text)).toThrow(expect.objectContaining({ code, values }));
  });
});
