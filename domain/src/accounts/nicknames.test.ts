import * as v from 'valibot';
import { expect, test } from 'vitest';
import { readProblem } from '../calls/refusals';
import { nicknameField, nicknameKey } from './nicknames';

function verdict(typed: unknown) {
  const checked = v.safeParse(nicknameField, typed, { abortPipeEarly: true });
  return checked.success ? checked.output : readProblem(checked.issues[0].message).code;
}

test.each([
  '민지',
  '성수동 빈티지',
  'mina_official',
  'Chloé',
  'ㅋㅋ옷장',
  '古着ガール',
  'badminton',
  '단풍추억',
  '옷장👗',
  '❤️❤️',
  '👩🏽‍🎤'.repeat(20),
  '가'.repeat(20),
])('accepts %s', (nickname) => {
  expect(verdict(nickname)).toBe(nickname);
});

test('tidies spaces and decomposed Hangul', () => {
  expect(verdict(`  ${'민지'.normalize('NFD')}   옷장 `)).toBe('민지 옷장');
});

test.each([
  ['', 'required'],
  [7, 'required'],
  ['민', 'too_short'],
  ['가'.repeat(21), 'too_long'],
])('refuses %j as %s', (typed, code) => {
  expect(verdict(typed)).toBe(code);
});

test.each([
  ['a zero-width space', 'mi\u200Bna'],
  ['a joiner between letters', 'mi\u200Dna'],
  ['Hangul fillers', '\u3164\u3164'],
  ['a blank Braille cell', 'mina\u2800'],
  ['a direction override', '\u202Euhcnad'],
  ['a Cyrillic a', 'D\u0430nchu'],
  ['small capitals', 'ᴅᴀɴᴄʜᴜ'],
  ['stacked accents', `mina${'\u0301'.repeat(9)}`],
  ['a slash', 'a/b'],
  ['markup', '<b>hi</b>'],
  ['punctuation alone', '..'],
])('refuses %s', (_what, typed) => {
  expect(verdict(typed)).toBe('nickname_characters');
});

test.each([
  'Danchu',
  'the_danchu_team',
  'D.a.n.c.h.u',
  'ＤＡＮＣＨＵ',
  '𝐃𝐚𝐧𝐜𝐡𝐮',
  'Dánchü',
  'd4nchu',
  'D🅰️nchu',
  '🇩🇦🇳🇨🇭🇺',
  '단추 공식',
  '단👗추',
  'ㄷㅏㄴㅊㅜ',
  '운영자',
  '고객 센터',
  'Admin',
  'Verlfied seller',
  'mina ✓',
  'mina✔️',
  'mina✅',
  'mina🟡',
])('refuses %s as an imitation', (typed) => {
  expect(verdict(typed)).toBe('nickname_imitates');
});

test.each([
  ['Mina', 'mINA'],
  ['mina', 'ｍｉｎａ'],
  ['Straße', 'STRASSE'],
  ['민지', '민지'.normalize('NFD')],
])('%s and %s are one nickname', (one, other) => {
  expect(nicknameKey(one)).toBe(nicknameKey(other));
});
