import type { AddressInfo } from 'node:net';
import { LOOPBACK, urlOf } from '@danchu/dev/src/addresses';
import { listen } from '@danchu/dev/src/server/listen';
import { createCloudFunctions } from '@danchu/functions/cloudFunctions';
import { getClientKey } from '@danchu/functions/core/clientKey';
import { deadlineSweep } from '@danchu/functions/services/orders/deadlines';
import express from 'express';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { sharedShop } from '../support/shop';

const shop = sharedShop();
const functions = createCloudFunctions(() => ({ ...shop.ctx, firestore: shop.db.firestore }));
const app = express()
  .use(express.json({ limit: '1mb' }))
  .post('/account', functions.account)
  .post('/items', functions.items)
  .post('/paymentWebhook', functions.paymentWebhook);
const server = await listen(app, 0, LOOPBACK);
afterAll(() => server.close());

const post = (path: string, body: string, headers = {}) =>
  fetch(urlOf((server.address() as AddressInfo).port) + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });

const postSearch = (textJson: string) =>
  post('/items', `{"data":{"action":"search","text":${textJson}}}`);

const callAccount = (uid: string, provider: string, data: object) =>
  functions.account.run({
    auth: { uid, token: { firebase: { sign_in_provider: provider } } },
    data,
    rawRequest: { get: () => undefined },
  });

test.each([
  ['100,000 levels of nesting', '['.repeat(100_000) + ']'.repeat(100_000), 'input_too_large'],
  ['300,000 characters', `"${'a'.repeat(300_000)}"`, 'input_too_large'],
  ['a key that the callable protocol reserves', '{"@type":"unknown"}', 'invalid_input'],
  ['a wrong type', '7', 'invalid_input'],
])('a request with %s gets a coded refusal', async (_description, textJson, code) => {
  const response = await postSearch(textJson);
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({
    error: { status: 'INVALID_ARGUMENT', details: { code } },
  });
});

test('text that quotes the reserved key is accepted', async () => {
  const response = await postSearch(JSON.stringify('{"@type":"coat"}'));
  expect(await response.json()).toEqual({ result: { items: [], cursor: null } });
});

test.each(['custom', 'google.com', 'apple.com'])('a %s session is signed in', async (provider) => {
  const { id, nickname } = await shop.member();
  expect(await callAccount(id, provider, { action: 'changeNickname', nickname })).toEqual({});
});

test.each(['password', 'anonymous'])('a %s session counts as signed out', async (provider) => {
  const { id, nickname } = await shop.member();
  await expect(callAccount(id, provider, { action: 'changeNickname', nickname })).rejects.toThrow(
    'sign_in_required',
  );
});

test('a code request is counted under the key of its client, with no IP address stored', async () => {
  const body = JSON.stringify({ data: { action: 'requestCode', email: 'kim@danchu.test' } });
  await post('/account', body, { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' });

  const codes = await shop.all('signInCodes');
  const counters = await shop.db.collection('rateLimits').get();
  expect(codes).toMatchObject([{ requests: [{ clientKey: getClientKey('203.0.113.7') }] }]);
  expect(JSON.stringify([codes, counters.docs.map(({ id }) => id)])).not.toContain('203.0.113.7');
});

test('an internal error is logged with redaction, and its text is not sent to the caller', async () => {
  shop.expectErrors(/Call failed/);
  vi.spyOn(shop.auth, 'getUser').mockRejectedValueOnce(new Error('No kim@danchu.test'));
  const data = { action: 'createProfile', nickname: 'kim', acceptTerms: true };

  await expect(callAccount('uid', 'custom', data)).rejects.toMatchObject({
    code: 'internal',
    message: expect.not.stringContaining('kim'),
  });
  expect(shop.errors).toEqual([expect.stringContaining('No [hidden]')]);
});

test('a failed webhook is logged with redaction, and answered with 500 for a retry', async () => {
  shop.expectErrors(/Webhook failed/);
  vi.spyOn(shop.gateway, 'readWebhook').mockImplementationOnce(() => {
    throw new Error('Card 5365-1000-1234-5678');
  });

  expect((await post('/paymentWebhook', '{}')).status).toBe(500);
  expect(shop.errors).toEqual([expect.stringContaining('Card [hidden]')]);
});

test('the minute function finishes its due jobs before it reports a failed sweep', async () => {
  const { orderId } = await shop.order('refunded');
  const dueSpy = vi.spyOn(deadlineSweep, 'due').mockRejectedValue(new Error('Missing index'));
  onTestFinished(() => dueSpy.mockRestore());

  await expect(functions.sweepEveryMinute.run({})).rejects.toThrow('Missing index');
  expect(shop.gateway.books().refunds).toMatchObject([{ orderId }]);
});
