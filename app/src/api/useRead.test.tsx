import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { FakeDatabase } from '../../test-support/fakeDatabase';
import { handDeviceTo, loadDevice } from '../device/storage';
import { FocusContext } from '../shell/screenContext';
import {
  call,
  commit,
  deleting,
  documentOf,
  Failure,
  queryClient,
  queryOf,
  refresh,
  usePages,
  useRead,
} from '.';

let mockDatabase: FakeDatabase;
jest.mock('./firebase', () => ({ loadFirebase: async () => ({ database: mockDatabase }) }));

const [coat, bag, hat] = ['coat', 'bag', 'hat'].map((id, price) => ({ id, price }));
const cheapest = queryOf('items', { orderBy: [['price', 'asc']], limit: 2 });
const KEPT_LIVE = { live: true, keep: true };

const useFocus = create(() => ({ isFocused: true }));
const setFocus = (isFocused: boolean) => act(async () => useFocus.setState({ isFocused }));
const setOnline = (isOnline: boolean) => act(async () => onlineManager.setOnline(isOnline));

function InScreen({ children }: { children: ReactNode }) {
  return <FocusContext value={useFocus().isFocused}>{children}</FocusContext>;
}

const mounted: { unmount(): void }[] = [];

function show<T>(hook: () => T) {
  const view = renderHook(hook, { wrapper: InScreen });
  mounted.push(view);
  return {
    now: () => view.result.current,
    becomes: (state: object) =>
      waitFor(() => {
        mockDatabase.answerListeners();
        expect(view.result.current).toMatchObject(state);
      }),
  };
}

function closeApp() {
  for (const view of mounted.splice(0)) view.unmount();
  queryClient.clear();
}

async function restartApp() {
  closeApp();
  await loadDevice();
}

beforeAll(() => queryClient.mount());

beforeEach(async () => {
  mockDatabase = new FakeDatabase();
  mockDatabase.put(coat, bag, hat);
  useFocus.setState({ isFocused: true });
  onlineManager.setOnline(true);
  await handDeviceTo(null);
  await handDeviceTo('mina');
});

afterEach(closeApp);

test('a missing document is an answer, and a failure can be tried again', async () => {
  await show(() => useRead(documentOf('items', 'gone'))).becomes({ status: 'ready', data: null });

  mockDatabase.fetch.mockRejectedValueOnce(new Failure('unreachable'));
  const read = show(() => useRead(documentOf('items', 'coat')));
  expect(read.now().status).toBe('loading');
  await read.becomes({ status: 'failed', error: { kind: 'unreachable' } });
  void read.now().retry();
  await read.becomes({ status: 'ready', data: coat });
});

test('a profile is read once a visit, and anything else each time its screen returns', async () => {
  const useBoth = () => [
    useRead(documentOf('users', 'coat')),
    useRead(documentOf('orders', 'bag')),
  ];
  const reads = show(() => [...useBoth(), ...useBoth()]);
  await reads.becomes([{ data: coat }, { data: bag }, { data: coat }, { data: bag }]);

  await setFocus(false);
  mockDatabase.put({ ...bag, price: 9 });
  await setFocus(true);
  await reads.becomes([{}, { data: { price: 9 } }, {}, {}]);

  expect(mockDatabase.asked.map(({ collection }) => collection)).toEqual([
    'users',
    'orders',
    'orders',
  ]);
});

test('a listener ends when its screen is covered or closed, and catches up on return', async () => {
  const read = show(() => useRead(cheapest, { live: true }));
  await read.becomes({ data: [coat, bag] });

  await setFocus(false);
  expect(mockDatabase.listeners.size).toBe(0);
  expect(read.now().data).toEqual([coat, bag]);

  mockDatabase.rows.delete('coat');
  await setFocus(true);
  await read.becomes({ data: [bag, hat] });
  closeApp();
  expect(mockDatabase.listeners.size).toBe(0);
});

test('fetched pages are each read once, until something changes them', async () => {
  const pages = show(() => usePages(cheapest));
  await pages.becomes({ data: [coat, bag], hasMore: true });
  pages.now().loadMore();
  pages.now().loadMore();
  await pages.becomes({ data: [coat, bag, hat], hasMore: false });
  await setFocus(false);
  await setFocus(true);
  expect(mockDatabase.asked).toHaveLength(2);

  mockDatabase.rows.delete('coat');
  void refresh('items');
  await pages.becomes({ data: [bag, hat] });
});

test('a refresh during a fetch reads again after that fetch has ended', async () => {
  let resolveStaleFetch = (_answer: null) => {};
  const staleFetch = new Promise((resolve) => (resolveStaleFetch = resolve));
  // As in the SDK, every fetch that starts while the first is in flight shares its result.
  mockDatabase.fetch.mockReturnValue(staleFetch);
  const read = show(() => useRead(documentOf('items', 'coat')));
  await waitFor(() => expect(mockDatabase.fetch).toHaveBeenCalledTimes(1));

  await act(async () => void refresh('items'));
  mockDatabase.fetch.mockResolvedValue(coat);
  resolveStaleFetch(null);

  await read.becomes({ status: 'ready', data: coat });
});

describe.each([
  ['a read', () => useRead(cheapest, KEPT_LIVE)],
  ['live pages', () => usePages(cheapest, KEPT_LIVE)],
  ['fetched pages', () => usePages(cheapest, { keep: true })],
])('%s kept on the device', (_kind, useList) => {
  beforeEach(async () => {
    await show(useList).becomes({ data: [coat, bag] });
    await restartApp();
  });

  test('draws the next start’s first frame', async () => {
    const list = show(useList);
    expect(list.now()).toMatchObject({ status: 'ready', data: [coat, bag], isFromDevice: true });
    await list.becomes({ isFromDevice: false });
  });

  test('stays readable offline, with each of its rows, and recovers by itself', async () => {
    await setOnline(false);
    const list = show(useList);
    expect(list.now().data).toEqual([coat, bag]);
    expect(show(() => useRead(documentOf('items', 'bag'), KEPT_LIVE)).now().data).toEqual(bag);
    const unseen = show(() => useRead(documentOf('items', 'hat')));
    expect(unseen.now()).toMatchObject({ status: 'failed', error: { kind: 'offline' } });

    mockDatabase.rows.delete('coat');
    await setOnline(true);
    await list.becomes({ data: [bag, hat], isFromDevice: false });
    await unseen.becomes({ data: hat });
  });

  test('is not shown to the next account', async () => {
    await handDeviceTo('joon');
    await setOnline(false);
    expect(show(useList).now().status).toBe('failed');
  });
});

test('offline, a call or a write fails at once', async () => {
  await setOnline(false);
  const offline = { kind: 'offline' };
  await expect(call('orders', 'confirm', { orderId: 'a' })).rejects.toMatchObject(offline);
  await expect(commit(deleting('addresses', 'a'))).rejects.toMatchObject(offline);
});
