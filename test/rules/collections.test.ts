import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { EVERYONE, setUpClients } from './clients';

const { storeDocument, whoCan } = setUpClients();

const NO_ONE = [];
const OWNER = ['owner'];
const OPERATOR = ['operator'];
const BOTH = ['owner', 'operator'];
const mine = { userId: 'owner' };

// A collection, the id and fields of a document of the owner's, who can get it, and who can list by those fields.
const ACCESS = [
  ['users', 'owner', { role: 'member' }, EVERYONE, EVERYONE],
  ['accounts', 'owner', { id: 'owner' }, OWNER, NO_ONE],
  ['addresses', 'a1', mine, OWNER, OWNER],
  ['nicknames', 'name', mine, NO_ONE, NO_ONE],
  ['signInCodes', 'owner', mine, NO_ONE, NO_ONE],
  ['departures', 'owner', mine, NO_ONE, NO_ONE],
  ['formerAccounts', 'former', { successorId: 'owner' }, NO_ONE, NO_ONE],
  ['notifications', 'owner_n1', mine, OWNER, OWNER],

  ['items', 'listed', { sellerId: 'owner', listed: true }, EVERYONE, EVERYONE],
  ['items', 'hidden', { sellerId: 'owner', listed: false }, BOTH, BOTH],
  ['likes', 'owner_i1', mine, OWNER, OWNER],
  ['likeLists', 'owner', mine, OWNER, NO_ONE],
  ['searchEntries', 'newest:i1', { listed: true }, NO_ONE, NO_ONE],
  ['follows', 'owner_stranger', { followerId: 'owner', influencerId: 'stranger' }, OWNER, OWNER],
  ['followerHistory', 'owner', { id: 'owner' }, OWNER, NO_ONE],
  ['quietWindows', 'owner', mine, NO_ONE, NO_ONE],
  [
    'markets',
    'announced',
    { sellerId: 'owner', state: 'announced', featured: true },
    EVERYONE,
    EVERYONE,
  ],
  ['markets', 'draft', { sellerId: 'owner', state: 'draft', featured: false }, OWNER, OWNER],
  ['marketReminders', 'owner_m1', mine, OWNER, NO_ONE],
  ['holdWatches', 'owner_i1', mine, OWNER, NO_ONE],

  ['orders', 'bought', { buyerId: 'owner', wasPaid: false }, BOTH, BOTH],
  ['orders', 'sold', { sellerId: 'owner', wasPaid: true }, BOTH, BOTH],
  ['orders', 'unpaid', { sellerId: 'owner', wasPaid: false }, OPERATOR, OPERATOR],
  ['holds', 'owner', mine, OWNER, NO_ONE],
  ['payments', 'p1', { buyerId: 'owner' }, BOTH, BOTH],
  ['disputes', 'asBuyer', { buyerId: 'owner' }, BOTH, BOTH],
  ['disputes', 'asSeller', { sellerId: 'owner' }, BOTH, BOTH],
  ['payouts', 'o1', { sellerId: 'owner' }, BOTH, BOTH],
  ['bankAccounts', 'owner', mine, OWNER, OWNER],
  ['scheduleCursors', 'reconciliation', mine, NO_ONE, NO_ONE],
  ['bankTokens', 'owner', mine, NO_ONE, NO_ONE],
  ['bankClaims', 'print', mine, NO_ONE, NO_ONE],
  ['ledger', 'charge_p1', mine, OPERATOR, OPERATOR],
  ['reconciliations', '2026-05-11', mine, OPERATOR, OPERATOR],

  ['promotions', 'on', { active: true }, EVERYONE, EVERYONE],
  ['promotions', 'off', { active: false }, OPERATOR, OPERATOR],
  ['promotionUses', 'on', { count: 1 }, EVERYONE, NO_ONE],
  ['coupons', 'owner_on', mine, OWNER, OWNER],
  ['draws', 'd1', { state: 'open' }, EVERYONE, EVERYONE],
  ['drawEntries', 'owner_d1', mine, BOTH, BOTH],

  ['reviews', 'shown', { buyerId: 'owner', listed: true }, EVERYONE, EVERYONE],
  ['reviews', 'hidden', { buyerId: 'owner', listed: false }, BOTH, BOTH],
  ['customers', 'owner_stranger', { sellerId: 'owner' }, NO_ONE, NO_ONE],
  ['influencerApplications', 'owner_1', mine, BOTH, BOTH],
  ['handles', 'instagram_name', mine, NO_ONE, NO_ONE],
  ['reports', 'owner_case', { reporterId: 'owner' }, BOTH, OPERATOR],
  ['reportCases', 'case', { sellerId: 'owner' }, OPERATOR, OPERATOR],
  ['suspensions', 'owner', { id: 'owner' }, BOTH, OPERATOR],

  ['calendars', 'kr', mine, OPERATOR, OPERATOR],
  ['jobs', 'refund_p1', mine, OPERATOR, OPERATOR],
  ['operatorLog', 'l1', { operatorId: 'owner' }, OPERATOR, OPERATOR],
  ['photoReleases', 'r1', { uploaderId: 'owner' }, NO_ONE, NO_ONE],
  ['rateLimits', 'owner_publish', mine, NO_ONE, NO_ONE],
];

test('the table covers every collection that the domain declares', () => {
  const sourceDirectory = join(import.meta.dirname, '../../domain/src');
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(join(sourceDirectory, file), 'utf8'))
    .join('\n');
  const declared = [...source.matchAll(/interface \w+Collections \{(.*?)\n\}/gs)].flatMap(
    ([, body]) => body.match(/(?<=^ {2})\w+(?=:)/gm),
  );
  expect(new Set(ACCESS.map(([name]) => name))).toEqual(new Set(declared));
});

describe.each(ACCESS)('%s/%s', (name, id, fields, getters, listers) => {
  const path = `${name}/${id}`;

  test('is read by those it concerns', async () => {
    await storeDocument(path, fields);
    expect(await whoCan.get(path)).toEqual(getters);
    expect(await whoCan.list(name, fields, 10)).toEqual(listers);
  });

  test('is in a collection that no member can list whole', async () => {
    expect(OPERATOR).toEqual(expect.arrayContaining(await whoCan.list(name)));
  });

  test('cannot be made, given a field or removed by a client', async () => {
    await storeDocument(path, fields);
    expect(await whoCan.set(`${path}_new`, fields)).toEqual(NO_ONE);
    expect(await whoCan.update(path, { extra: 1 })).toEqual(NO_ONE);
    expect(await whoCan.delete(path)).toEqual(name === 'addresses' ? OWNER : NO_ONE);
  });
});
