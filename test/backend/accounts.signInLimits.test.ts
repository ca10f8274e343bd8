import { after, HOUR, idOf } from '@danchu/domain';
import { hashEmail } from '@danchu/functions/services/accounts/emailHash';
import { beforeEach, expect, test } from 'vitest';
import { unique } from '../support/samples';
import { OPENING_TIME, refusalOf, sharedShop } from '../support/shop';

const WINDOW_END = after(OPENING_TIME, HOUR);
const REFUSED_FOR_AN_HOUR = { code: 'too_many_requests', minutes: 60 };

const shop = sharedShop();
beforeEach(() => void shop.clock.set(OPENING_TIME));

const createEmail = () => `${unique()}@danchu.test`;

function createClient() {
  const key = unique(6);
  const call = (data: object) => shop.backend.call('account', null, data, key);
  return {
    key,
    requestCode: (email: string) => call({ action: 'requestCode', email }),
    verifyCode: (email: string, code: string) => call({ action: 'verifyCode', email, code }),
  };
}

async function signIn(client: ReturnType<typeof createClient>, email: string) {
  await client.requestCode(email);
  const [code] = /\b\d{6}\b/.exec(shop.mailsTo({ email }).at(-1).text);
  return client.verifyCode(email, code);
}

const setCallCount = (counterKey: string, count: number) =>
  shop.db
    .doc('rateLimits', idOf(counterKey, WINDOW_END.getTime()))
    .set({ count, expiresAt: WINDOW_END });

test('a client can request 300 codes an hour, whatever the addresses', async () => {
  const client = createClient();
  const email = createEmail();
  await setCallCount(idOf(client.key, 'requestCode'), 299);
  await client.requestCode(createEmail());

  expect(await refusalOf(client.requestCode(email))).toEqual(REFUSED_FOR_AN_HOUR);
  expect(shop.mailsTo({ email })).toEqual([]);
  shop.clock.set(WINDOW_END);
  expect(await signIn(client, email)).toHaveProperty('token');
});

test('a client that uses up its requests for an address does not lock out the owner', async () => {
  const stranger = createClient();
  const email = createEmail();
  for (let count = 0; count < 10; count += 1) await stranger.requestCode(email);

  expect(await refusalOf(stranger.requestCode(email))).toEqual(REFUSED_FOR_AN_HOUR);
  expect(await signIn(createClient(), email)).toHaveProperty('token');
});

test('an address allows 60 requests a day in all, counting those stored with no client key', async () => {
  const email = createEmail();
  await createClient().requestCode(email);
  const requests = Array.from({ length: 59 }, () => ({ madeAt: OPENING_TIME }));
  await shop.db.doc('signInCodes', hashEmail(email)).update({ requests });
  await createClient().requestCode(email);

  expect(await refusalOf(createClient().requestCode(email))).toEqual({
    code: 'too_many_requests',
    minutes: 24 * 60,
  });
});

test('a client that has entered 60 codes for an address cannot spend the tries of its next code', async () => {
  const [stranger, owner] = [createClient(), createClient()];
  const email = createEmail();
  await setCallCount(idOf(stranger.key, 'verifyCode', hashEmail(email)), 59);
  expect(await refusalOf(stranger.verifyCode(email, '000000'))).toEqual({ code: 'code_expired' });
  await owner.requestCode(email);

  expect(await refusalOf(stranger.verifyCode(email, '000000'))).toEqual(REFUSED_FOR_AN_HOUR);
  expect(await shop.get('signInCodes', hashEmail(email))).toMatchObject({ triesLeft: 5 });
});
