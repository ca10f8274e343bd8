import { after, DAY, HOUR, MINUTE, SECOND } from '@danchu/domain';
import { formats } from './formats';

const { ko, en } = formats;

test('dates and times are Seoul’s, where it is already the next day', () => {
  const time = new Date('2026-05-21T15:30:00Z');
  expect([ko.date(time), ko.dateTime(time)]).toEqual(['2026년 5월 22일', '5월 22일 (금) 00:30']);
  expect([en.date(time), en.dateTime(time)]).toEqual(['May 22, 2026', 'Fri, May 22, 00:30']);
  expect(en.day('2026-05-26')).toBe('Tue, May 26');
});

test.each([
  [9_999, '9,999', '9,999'],
  [10_000, '1만', '10K'],
  [12_399, '1.2만', '12.3K'],
  [999_999, '99.9만', '999.9K'],
  [120_000_000, '1.2억', '120M'],
])('a count of %d reads %s and %s', (count, korean, english) => {
  expect([ko.count(count), en.count(count)]).toEqual([korean, english]);
});

test.each([
  [DAY + 4 * HOUR + 59 * MINUTE, '1일 4시간', '1 day 4 hours'],
  [2 * DAY + 5 * MINUTE, '2일', '2 days'],
  [HOUR + MINUTE, '1시간 1분', '1 hour 1 minute'],
  [SECOND, '1분', '1 minute'],
])('%d ms left reads %s and %s', (duration, korean, english) => {
  expect([ko.timeLeft(duration), en.timeLeft(duration)]).toEqual([korean, english]);
});

test('a countdown shows zero only once the time is up', () => {
  expect([-5, 0, 1, 15 * MINUTE, HOUR, 3 * DAY + SECOND].map(en.clock)).toEqual([
    '00:00',
    '00:00',
    '00:01',
    '15:00',
    '01:00:00',
    '3d 00:00:01',
  ]);
});

test('a past time reads as its age for a month, and then as its date', () => {
  const at = new Date('2026-05-22T03:00:00Z');
  expect(
    [-MINUTE, 59 * SECOND, 90 * MINUTE, 30 * DAY, 31 * DAY].map((age) =>
      en.timeAgo(at, after(at, age)),
    ),
  ).toEqual(['Just now', 'Just now', '1 hour ago', '30 days ago', 'May 22, 2026']);
});
