import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK, PROJECT_ID, urlOf } from '@danchu/dev/src/addresses';
import { standInMediaStore, type Upload } from '@danchu/dev/src/app/mediaStore';
import { standInPush } from '@danchu/dev/src/app/push';
import { postJson, request } from '@danchu/dev/src/request';
import type { Controls } from '@danchu/dev/src/server/controls';
import { listen } from '@danchu/dev/src/server/listen';
import { standInServer } from '@danchu/dev/src/server/server';
import { loadStandIns } from '@danchu/dev/src/server/standIns';
import { MISMATCH_ENDING } from '@danchu/dev/src/standIns/gateway/holderCheck';
import { carriersAt, gatewayAt } from '@danchu/dev/src/standIns/overHttp';
import { StandInPush } from '@danchu/dev/src/standIns/push';
import { createServerMediaStore } from '@danchu/dev/src/standIns/serverMediaStore';
import { dayOf } from '@danchu/domain';
import { systemClock } from '@danchu/functions/integrations/clock';
import type { Webhook } from '@danchu/functions/integrations/paymentGateway';
import { smtpMailer } from '@danchu/functions/integrations/smtpMailer';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { carrierStatusContract } from '../contracts/carrierStatus';
import { clockContract } from '../contracts/clock';
import { mailerContract } from '../contracts/mailer';
import { mediaStoreContract } from '../contracts/mediaStore';
import { paymentGatewayContract } from '../contracts/paymentGateway';
import { pushServiceContract } from '../contracts/pushService';
import { signInProviderContract } from '../contracts/signInProvider';
import { emulatorPorts } from '../support/ports';
import { newBankAccount, newParcel, unique } from '../support/samples';
import { signIn } from '../support/sessions';
import { OPENING_TIME, sharedShop } from '../support/shop';

// The stand-in server on a free port, where it also receives its own webhooks.
const shop = sharedShop();
const site = express();
const server = await listen(site, 0, LOOPBACK);
const { port } = server.address() as AddressInfo;
const serverUrl = urlOf(port);
const place = {
  ports: { ...emulatorPorts, standIns: port, functions: port },
  host: LOOPBACK,
  dataFolder: await mkdtemp(join(tmpdir(), 'danchu-stand-ins-')),
};
const standIns = loadStandIns(place);
standIns.clock.set(OPENING_TIME);
const mailer = smtpMailer(await standIns.inbox.listen(0), 'no-reply@danchu.test');
const webhooks: Webhook[] = [];

site.post(/paymentWebhook$/, express.text({ type: 'json' }), ({ headers, body }, response) => {
  webhooks.push({ headers, body });
  response.end();
});
// The Auth emulator signs members in to its default project.
const auth = getAuth(initializeApp({ projectId: PROJECT_ID }));
site.use(standInServer({ place, standIns, auth, db: shop.db } as Controls));

afterAll(async () => {
  server.close();
  await Promise.all([standIns.inbox.close(), rm(place.dataFolder, { recursive: true })]);
});

describe.each(['at once', 'when confirmed'])('the gateway, charging %s', (when) => {
  if (when === 'when confirmed') beforeAll(() => standIns.gateway.faults.add('needs_confirm'));
  paymentGatewayContract({
    gateway: gatewayAt(serverUrl),
    actAsBuyer: (payUrl, outcome) => postJson(payUrl, { outcome }).then(() => webhooks.pop()!),
    today: () => dayOf(standIns.clock.now()),
    accounts: {
      genuine: newBankAccount(),
      another: newBankAccount(),
      someoneElses: { ...newBankAccount(), accountNumber: `11022233${MISMATCH_ENDING}` },
    },
  });
});

describe('the carriers', () =>
  carrierStatusContract(carriersAt(serverUrl), async (status) => {
    const parcel = newParcel();
    standIns.carriers.mark(parcel, status);
    return parcel;
  }));

describe('SMTP to the inbox', () =>
  mailerContract(mailer, async (to) => (await request(`${serverUrl}/mail?to=${to}`)).json()));

describe('the system’s clock', () => clockContract(systemClock));
describe('the settable clock', () => clockContract(standIns.clock));

describe('the media store', () => {
  async function send({ url, authorization, file }: Upload) {
    const body = await (await fetch(file.uri)).blob();
    return (await request(url, { method: 'POST', headers: { authorization }, body })).json();
  }
  const storeWith = (token: string | null) =>
    standInMediaStore({ serverUrl, send, idToken: async () => token });

  mediaStoreContract({
    server: createServerMediaStore(place.dataFolder),
    signedOut: storeWith(null),
    async signedIn() {
      const uid = unique(20);
      return { uid, store: storeWith((await signIn(emulatorPorts, uid)).idToken) };
    },
  });
});

describe('push', () => {
  const { db } = shop;
  pushServiceContract({
    sender: new StandInPush(db.firestore, shop.clock),
    newDevice: () =>
      standInPush(
        (userId, onChange) =>
          db
            .collection('notifications')
            .where('userId', '==', userId)
            .onSnapshot(({ docs }) => onChange(docs.map((snapshot) => snapshot.data()))),
        () => false,
      ),
    async storeNotification(userId) {
      const notification = { id: unique(), userId };
      await shop.insert('notifications', [notification]);
      return notification.id;
    },
  });
});

describe('the sign-in provider', () => {
  const email = 'member@danchu.test';
  const form = {
    method: 'POST',
    body: new URLSearchParams({ email }),
    redirect: 'manual',
  } as const;
  signInProviderContract({
    email,
    clientId: 'danchu-dev',
    authorizationUrl: `${serverUrl}/providers/google/authorize`,
    tokenUrl: `${serverUrl}/providers/google/token`,
    signInAt: async (url) => (await fetch(url, form)).headers.get('location'),
  });
});

describe('the stand-in server', () => {
  test('keeps its books, mail, parcels and clock over a restart, until it is reset', async () => {
    const parcel = newParcel();
    const transfer = { id: unique(), orderId: unique(), amount: 1_000, accountToken: 'token' };
    standIns.clock.set('2031-03-04T12:00:00+09:00');
    standIns.carriers.mark(parcel, 'delivered');
    await standIns.gateway.transfer(transfer);
    await mailer.send({ to: 'kept@danchu.test', subject: 'Kept', text: 'Still here' });

    async function afterRestart() {
      await standIns.save();
      const { gateway, inbox, carriers, clock } = loadStandIns(place);
      return [
        await gateway.findTransfer(transfer.id),
        inbox.to('kept@danchu.test').length,
        await carriers.lookUp(parcel),
        dayOf(clock.now()) === '2031-03-04',
      ];
    }
    expect(await afterRestart()).toEqual([{ state: 'succeeded' }, 1, 'delivered', true]);
    await standIns.erase();
    expect(await afterRestart()).toEqual([null, 0, 'in_transit', false]);
  });

  test.each([
    ['/clock', { now: 'tomorrow' }, '400: now'],
    ['/clock', { ahead: 'a while' }, '400: ahead'],
    ['/gateway/faults', { fault: 'fire', turn: 'on' }, '400: fault'],
    ['/pay/unknown', { outcome: 'approve' }, '404'],
    ['/logins/stranger', {}, '400: name'],
  ])('refuses %s with %j', async (path, body, answer) => {
    await expect(postJson(serverUrl + path, body)).rejects.toThrow(`answered ${answer}`);
  });

  test('answers only its own stack’s pages', async () => {
    const statusFor = async (origin: string) =>
      (await fetch(`${serverUrl}/gateway/books`, { headers: { origin } })).status;
    expect(await statusFor(urlOf(place.ports.app))).toBe(200);
    expect(await statusFor('https://elsewhere.example')).toBe(403);
  });
});
