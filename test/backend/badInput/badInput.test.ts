import { contract, Refusal } from '@danchu/domain';
import * as v from 'valibot';
import { beforeAll, expect, test } from 'vitest';
import { sharedShop } from '../../support/shop';
import { appendHostileText, generateMutations, MARKUP } from './mutations';
import { runEveryAction, type Caller } from './scenario';

const shop = sharedShop();

const schemas = Object.fromEntries(
  Object.entries(contract).flatMap(([area, actions]) =>
    Object.entries(actions).map(([action, { input }]) => [`${area}.${action}`, input]),
  ),
);

function callAction(caller: Caller, name: string, input: object) {
  const [area, action] = name.split('.');
  return caller.call(area, action, input);
}

const validCalls = new Map<string, { caller: Caller; input: object }>();

beforeAll(() =>
  runEveryAction(shop, (caller, name, input = {}) => {
    validCalls.set(name, { caller, input });
    return callAction(caller, name, appendHostileText(schemas[name], input));
  }),
);

test('the scenario covers every action', () => {
  expect([...validCalls.keys()].sort()).toEqual(Object.keys(schemas).sort());
});

test('markup is stored as plain text', async () => {
  expect((await shop.get('items', 'item')).title).toContain(`Coat${MARKUP}`);
});

test('control characters are stored only in the operator log, which quotes pasted files', async () => {
  const collectionIds = [];
  for (const collection of await shop.db.firestore.listCollections()) {
    const json = JSON.stringify((await collection.get()).docs.map((document) => document.data()));
    if (/\\u00|\u202E|\uFFFD/.test(json)) collectionIds.push(collection.id);
  }
  expect(collectionIds).toEqual(['operatorLog']);
});

test.each(Object.keys(schemas))('%s accepts or refuses each bad value', async (name) => {
  const { caller, input: validInput } = validCalls.get(name);
  const sentOutputs = new Set<string>();
  const internalErrors = [];

  for (const { path, value, input } of generateMutations(schemas[name], validInput)) {
    // Inputs that parse to the same output, or fail to parse, take the same path through the server.
    const parsed = v.safeParse(schemas[name], input, { abortEarly: true });
    const output = parsed.success ? JSON.stringify(parsed.output) : 'invalid';
    if (sentOutputs.has(output)) continue;
    sentOutputs.add(output);

    // With the scenario's id, a creation would count as a retry and store nothing.
    if (input.id && input.id === validInput.id) input.id += sentOutputs.size;
    await callAction(caller, name, input).catch((error) => {
      if (!(error instanceof Refusal)) internalErrors.push({ path, value, error });
    });
  }
  expect(internalErrors).toEqual([]);
});

test('the jobs that the accepted input created all succeed', async () => {
  await shop.settle();
  expect((await shop.all('jobs')).filter(({ failures }) => failures > 0)).toEqual([]);
});
