import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as v from 'valibot';
import { saveAnswer, savedAnswer, SHELVES } from './answerCache';
import { keptOnDevice, useKept } from './kept';
import { handDeviceTo, loadDevice } from './storage';

const ORDERS = [{ id: 'a', total: 83_000, paidAt: new Date('2026-05-11T01:00:00Z') }];
const ORDERS_KEY = 'danchu/mina/lists/orders';
const DRAFT = keptOnDevice('draft', v.object({ title: v.string() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  await handDeviceTo('mina');
  saveAnswer('mina', 'lists', 'orders', ORDERS);
});

test('an answer survives a restart, with its times', async () => {
  await loadDevice();
  expect(savedAnswer('lists', 'orders')).toEqual(ORDERS);
});

test('the oldest documents make room, and never at the cost of a list', async () => {
  const { maxEntries } = SHELVES.documents;
  for (let id = 0; id <= maxEntries; id += 1) saveAnswer('mina', 'documents', `d${id}`, { id });
  await loadDevice();

  expect(savedAnswer('documents', 'd0')).toBeUndefined();
  expect(savedAnswer('documents', 'd1')).toEqual({ id: 1 });
  expect(savedAnswer('documents', `d${maxEntries}`)).toEqual({ id: maxEntries });
  expect(savedAnswer('lists', 'orders')).toEqual(ORDERS);
});

test('a shelf is bounded by size too, and one huge answer cannot empty it', () => {
  const fifth = 'x'.repeat(SHELVES.lists.maxLength / 5);
  const keys = ['a', 'b', 'c', 'd', 'e'];
  for (const key of keys) saveAnswer('mina', 'lists', key, fifth);
  saveAnswer('mina', 'lists', 'huge', fifth.repeat(4));

  expect([...keys, 'huge'].filter((key) => savedAnswer('lists', key))).toEqual([
    'b',
    'c',
    'd',
    'e',
  ]);
});

test.each([
  ['cut short', (entry: string) => entry.slice(0, -9)],
  ['altered', (entry: string) => entry.replace('83000', 'null')],
  ['of another cache version', (entry: string) => entry.replace(/^v\d+/, 'v0')],
  ['of another form', () => '{"id":7}'],
])('an answer that is %s is dropped', async (_how, spoil) => {
  await AsyncStorage.setItem(ORDERS_KEY, spoil((await AsyncStorage.getItem(ORDERS_KEY))!));
  await loadDevice();

  expect(savedAnswer('lists', 'orders')).toBeUndefined();
  expect(await AsyncStorage.getItem(ORDERS_KEY)).toBeNull();
});

test('another account’s entries are removed at startup', async () => {
  await AsyncStorage.setItem('danchu/joon/lists/orders', '[]');
  await loadDevice();
  expect(await AsyncStorage.getAllKeys()).toEqual(['danchu/owner', ORDERS_KEY]);
});

test('a kept thing is there on the first render after a restart, unless it is corrupt', async () => {
  const first = renderHook(() => useKept(DRAFT));
  act(() => first.result.current[1]({ title: '코트' }));
  first.unmount();
  await loadDevice();
  const second = renderHook(() => useKept(DRAFT));
  expect(second.result.current[0]).toEqual({ title: '코트' });

  await AsyncStorage.setItem('danchu/mina/kept/draft', '{"title":7}');
  await act(loadDevice);
  expect(second.result.current[0]).toBeNull();
});

test('sign-out leaves nothing, not even a save that was on its way', async () => {
  const [, keepDraft] = renderHook(() => useKept(DRAFT)).result.current;
  await act(() => handDeviceTo(null));
  keepDraft({ title: '코트' });
  saveAnswer('mina', 'lists', 'orders', ORDERS);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
