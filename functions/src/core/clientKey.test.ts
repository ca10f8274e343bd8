import { expect, test } from 'vitest';
import { getClientKey } from './clientKey';

test.each([
  ['entries that the client sent', '203.0.113.7', 'unknown, 198.51.100.1, 203.0.113.7'],
  ['the IPv4-mapped form', '203.0.113.7', '::ffff:203.0.113.7'],
  ['the interface id of an IPv6 address', '2001:db8:0:1::1', '2001:0DB8:0:1:a:b:c:d'],
])('the key ignores %s', (_description, header, equivalentHeader) => {
  expect(getClientKey(header)).toMatch(/^[\da-f]{6}$/);
  expect(getClientKey(equivalentHeader)).toBe(getClientKey(header));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s have different keys', (header, otherHeader) => {
  expect(getClientKey(header)).not.toBe(getClientKey(otherHeader));
});

test.each([undefined, '', 'unknown'])('the header %j has no key', (header) => {
  expect(getClientKey(header)).toBeNull();
});
