import { after, HOUR, SECOND } from '@danchu/domain';
import { act, renderHook } from '@testing-library/react-native';
import { awaitServerTime, setServerTime, useHasPassed, useNow } from './clock';

const SERVER_TIME = new Date('2026-05-11T19:59:50+09:00');
const OPENS_AT = after(SERVER_TIME, 10 * SECOND);

const pass = (duration: number) => act(() => jest.advanceTimersByTime(duration));

beforeEach(() => {
  jest.useFakeTimers({ now: after(SERVER_TIME, HOUR) });
  awaitServerTime();
});

describe('on a phone whose clock is an hour fast', () => {
  test('the time is the server’s', () => {
    const { result } = renderHook(() => useNow());
    act(() => setServerTime(SERVER_TIME));
    pass(3 * SECOND);
    expect(result.current).toEqual(after(SERVER_TIME, 3 * SECOND));
  });

  test('an instant passes at its very millisecond, with no redraw before', () => {
    const drawn: boolean[] = [];
    renderHook(() => drawn.push(useHasPassed(OPENS_AT)));
    act(() => setServerTime(SERVER_TIME));

    pass(10 * SECOND - 1);
    expect(drawn).toEqual([false]);
    pass(1);
    expect(drawn).toEqual([false, true]);
  });
});
