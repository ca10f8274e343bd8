import { expect, test } from 'vitest';
import { describeError } from './errors';

test.each([
  ['550 <kim@example.com> refused', '550 <[hidden]> refused'],
  ['GET /send?to=kim%40example.com failed', 'GET /[hidden] failed'],
  ['acct_110222333444 is closed', 'acct_[hidden] is closed'],
  ['Call 010-1234-5678 or +82 10 1234 5678', 'Call [hidden] or +[hidden]'],
  ['HTTP 503 at index.js:1234:56', 'HTTP 503 at index.js:1234:56'],
])('%j is logged as %j', (message, expected) => {
  expect(describeError(message)).toBe(expected);
});
