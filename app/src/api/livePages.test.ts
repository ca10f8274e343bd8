import fc from 'fast-check';
import { FakeDatabase } from '../../test-support/fakeDatabase';
import { queryOf } from './descriptions';
import { createLivePages } from './livePages';
import { queryClient } from './queryClient';

let mockDatabase: FakeDatabase;
jest.mock('./firebase', () => ({ loadFirebase: async () => ({ database: mockDatabase }) }));

afterEach(() => queryClient.clear());

const priced = (count: number, from: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `p${from + index}`, price: from + index }));

async function settle() {
  for (let asked = -1; asked !== mockDatabase.asked.length;) {
    asked = mockDatabase.asked.length;
    mockDatabase.answerListeners();
    await Promise.resolve();
  }
}

async function open(limit: number, rows: ReturnType<typeof priced>) {
  mockDatabase = new FakeDatabase();
  mockDatabase.put(...rows);
  const pages = createLivePages(queryOf('items', { orderBy: [['price', 'asc']], limit }));
  const onError = jest.fn();
  let stop = pages.start(onError);
  await settle();
  return {
    state: pages.store.getState,
    loadMore: pages.loadMore,
    setVisibleIds: pages.setVisibleIds,
    stop: () => stop(),
    restart() {
      stop();
      stop = pages.start(onError);
    },
  };
}

test('the rows are always the start of the whole list, whatever arrives, moves or leaves', async () => {
  const row = fc.record({ id: fc.nat(30).map((number) => `i${number}`), price: fc.nat(6) });
  const step = fc.record({ kind: fc.constantFrom('put', 'remove', 'more', 'restart'), row });
  const bursts = fc.array(fc.array(step, { maxLength: 4 }), { minLength: 8 });

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(row),
      bursts,
      async (limit, rows, steps) => {
        const list = await open(limit, rows);
        for (const burst of steps) {
          for (const { kind, row: changed } of burst) {
            if (kind === 'put') mockDatabase.put(changed);
            if (kind === 'remove') mockDatabase.rows.delete(changed.id);
            if (kind === 'more') list.loadMore();
            if (kind === 'restart') list.restart();
          }
          await settle();

          const { rows: shown = [], hasMore, isLoadingMore } = list.state();
          const all = mockDatabase.sorted();
          expect(shown).toEqual(hasMore ? all.slice(0, shown.length) : all);
          expect(shown.length).toBeGreaterThanOrEqual(Math.min(limit, all.length));
          expect(isLoadingMore).toBe(false);
        }
        list.stop();
        expect(mockDatabase.listeners.size).toBe(0);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});

test('the next page asks for nothing that is already loaded', async () => {
  const list = await open(2, priced(5, 1));
  while (list.state().hasMore) {
    list.loadMore();
    list.loadMore();
    await settle();
  }

  expect(list.state()).toMatchObject({ rows: priced(5, 1), hasMore: false });
  expect(mockDatabase.asked).toMatchObject([
    { after: undefined },
    { after: [2, 'p2'] },
    { after: [4, 'p4'] },
  ]);
});

test('an arrival pushes no loaded row out, and the others keep their identity', async () => {
  const list = await open(2, priced(3, 1));
  list.loadMore();
  await settle();
  const before = list.state().rows!;

  mockDatabase.put({ id: 'new', price: 0 });
  await settle();

  const [arrival, ...rest] = list.state().rows!;
  expect(arrival.id).toBe('new');
  expect(rest.map((row) => before.indexOf(row))).toEqual([0, 1, 2]);
});

test('more arrivals than one query may hold leave no gap', async () => {
  const list = await open(2, priced(4, 1_000));
  list.loadMore();
  await settle();

  mockDatabase.put(...priced(250, 1));
  await settle();

  expect(list.state()).toMatchObject({ rows: priced(2, 1), hasMore: true });
  expect(mockDatabase.listeners.size).toBe(1);
});

describe('after a restart with five pages of 100 rows loaded', () => {
  async function restartLongList() {
    const list = await open(100, priced(450, 1));
    while (list.state().hasMore) {
      list.loadMore();
      await settle();
    }
    list.setVisibleIds(['p450']);
    list.restart();
    await settle();
    return list;
  }

  test('only the first page and the visible page have listeners', async () => {
    await restartLongList();

    const cursors = [...mockDatabase.listeners].map(({ description }) => description.after);
    expect(cursors).toEqual([undefined, [400, 'p400']]);
  });

  test('a page that becomes visible receives the changes it missed', async () => {
    const list = await restartLongList();
    mockDatabase.rows.delete('p250');

    list.setVisibleIds(['p260']);
    await settle();

    expect(list.state().rows).toEqual(mockDatabase.sorted());
  });
});
