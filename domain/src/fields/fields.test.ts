import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { readProblem } from '../calls/refusals';
import {
  digitsField,
  emailField,
  idField,
  lineField,
  mediaKeyField,
  paragraphsField,
  phoneField,
  priceField,
  timeField,
} from '.';

const problemWith = (schema, typed) =>
  readProblem(v.safeParse(schema, typed).issues[0].message).code;

describe('a price', () => {
  test.each([
    35_000,
    '35000',
    '35,000원',
    '₩35,000',
    ' 35000 ',
    '３５，０００',
    '￦ 35,000',
    '\\35,000',
    '35 000 원',
  ])('%j is 35,000 won', (typed) => {
    expect(v.parse(priceField, typed)).toBe(35_000);
  });

  test.each([
    ['', 'required'],
    ['35.000', 'not_whole_won'],
    ['3,50', 'not_whole_won'],
    ['3.5만', 'not_whole_won'],
    ['-5000', 'not_whole_won'],
    [1_000.5, 'not_whole_won'],
    [999, 'amount_too_low'],
    ['50,000,001', 'amount_too_high'],
  ])('%j is refused as %s', (typed, code) => {
    expect(problemWith(priceField, typed)).toBe(code);
  });
});

describe('a phone number', () => {
  test.each([
    '010-1234-5678',
    '01012345678',
    '+82 10 1234 5678',
    '+82 (0)10-1234-5678',
    '010.1234.5678',
    '０１０－１２３４－５６７８',
    '\u202A010-1234-5678\u202C',
  ])('%j is kept in one form', (typed) => {
    expect(v.parse(phoneField, typed)).toBe('010-1234-5678');
  });

  test('may be a landline', () => {
    expect(['021234567', '0311234567'].map((typed) => v.parse(phoneField, typed))).toEqual([
      '02-123-4567',
      '031-123-4567',
    ]);
  });

  test.each(['010-1234-567', '1234', '+1 415 555 0100'])('%j is refused', (typed) => {
    expect(problemWith(phoneField, typed)).toBe('invalid_phone');
  });
});

describe('text', () => {
  test('is composed, trimmed and freed of controls', () => {
    expect(
      v.parse(lineField({ max: 20 }), ` ${'샤넬'.normalize('NFD')}\u0000\u202E \n 가방\ud83d `),
    ).toBe('샤넬 가방');
    expect(v.parse(paragraphsField({ max: 20 }), '첫 줄\r\n둘째 <b>줄</b>')).toBe(
      '첫 줄\n둘째 <b>줄</b>',
    );
  });

  test('is as long as people count it', () => {
    const field = lineField({ max: 2 });
    expect(v.parse(field, '👨‍👩‍👧‍👦각')).toBe('👨‍👩‍👧‍👦각');
    expect(problemWith(field, '가나다')).toBe('too_long');
    expect(problemWith(field, `a${'\u0301'.repeat(500)}`)).toBe('too_long');
  });

  test.each([' \u200B ', '\u3164'])('%j counts as empty', (text) => {
    expect(problemWith(lineField({ max: 2 }), text)).toBe('required');
  });
});

test('an e-mail address loses its capitals and spaces', () => {
  expect(v.parse(emailField, ' Min.Ji@Example.COM ')).toBe('min.ji@example.com');
});

test('a number loses its spaces and hyphens, and refuses letters', () => {
  expect(v.parse(digitsField, '1234-5678 ９０１２')).toBe('123456789012');
  expect(problemWith(digitsField, '1234O678')).toBe('digits_only');
});

test.each(['', 'a/b', '..', '__id__', 'a b', 'x'.repeat(401)])('%j is no id', (id) => {
  expect(v.is(idField, id)).toBe(false);
});

test.each(['_V1StGXR8Z5', '-NxA3b', 'item-1767225600.25'])('%j is a valid id', (id) => {
  expect(v.is(idField, id)).toBe(true);
});

test.each(["o'brien@example.com", 'kim@xn--hq1bm8jm9l.xn--3e0b707e'])(
  '%j is a valid e-mail address',
  (email) => {
    expect(v.parse(emailField, email)).toBe(email);
  },
);

test.each(['kim@naver', 'kim..lee@naver.com', 'kim@naver.com,lee@naver.com'])(
  '%j is an invalid e-mail address',
  (email) => {
    expect(problemWith(emailField, email)).toBe('invalid_email');
  },
);

test.each(['2027-05-03T20:00+09:00', '1970-01-01T00:00:00.000Z', '2999-12-31T00:00:00Z'])(
  '%j is a valid time',
  (time) => {
    expect(v.parse(timeField, time)).toEqual(new Date(time));
  },
);

test.each(['uid/../other', 'uid/..', 'https://example.com/a.jpg', 'photo.jpg'])(
  '%j is no media key',
  (key) => {
    expect(v.is(mediaKeyField, key)).toBe(false);
  },
);

test('a time needs an offset and a real date', () => {
  expect(v.parse(timeField, '2027-05-03T20:00:00+09:00')).toEqual(new Date('2027-05-03T11:00:00Z'));
  expect(problemWith(timeField, '2027-05-03T20:00:00')).toBe('invalid_time');
  expect(problemWith(timeField, '2027-02-30T20:00:00Z')).toBe('invalid_time');
});
