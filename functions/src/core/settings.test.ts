import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const example = parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8'));
const complete = { ...example, SMTP_URL: 'smtps://user:password@mail.danchu.example:465' };

test('the example file and the secret are all that is needed', () => {
  expect(readSettings(complete)).toEqual(complete);
});

test('a slash after the web address and a newline after the secret are dropped', () => {
  const pasted = { WEB_URL: 'https://danchu.example/', SMTP_URL: `${complete.SMTP_URL}\n` };
  expect(readSettings({ ...complete, ...pasted })).toEqual(complete);
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow('settings: WEB_URL, MAIL_FROM, SMTP_URL.');
});

test.each([
  ['WEB_URL', 'danchu.example'],
  ['WEB_URL', 'https://danchu.example/?from=mail'],
  ['APP_SCHEME', 'danchu://'],
  ['APP_SCHEME', 'https'],
  ['MAIL_FROM', ''],
  ['SMTP_URL', 'https://user:password@mail.danchu.example'],
])('%s=%s is refused without being repeated', (name, value) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(
    new Error(`Missing or malformed settings: ${name}. See functions/.env.example.`),
  );
});
