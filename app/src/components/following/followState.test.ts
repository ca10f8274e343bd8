import { Refusal } from '@danchu/domain';
import { act, renderHook } from '@testing-library/react-native';
import { call } from '../../api/call';
import { useSession } from '../../session';
import { setFollowing, useIsFollowing } from './followState';

jest.mock('../../api/call');
jest.mock('../../api/reads');

const mockCall = jest.mocked(call);

beforeEach(() => mockCall.mockReset().mockResolvedValue({ changedAt: new Date() }));

/** Makes every tap before the first call has answered. Returns the value that the screens show. */
async function tapRapidly(memberId: string, values: boolean[]) {
  useSession.setState({ status: 'member', user: { id: memberId }, account: { followedIds: [] } });
  const { result } = renderHook(() => useIsFollowing('influencer'));
  await act(() =>
    Promise.allSettled(values.map((value) => setFollowing(memberId, 'influencer', value))),
  );
  return result.current;
}

const getSentActions = () => mockCall.mock.calls.map(([, action]) => action);

test('a second tap during the first call is sent after it', async () => {
  expect(await tapRapidly('first', [true, false])).toBe(false);
  expect(getSentActions()).toEqual(['follow', 'unfollow']);
});

test('two taps that cancel out during the first call are not sent', async () => {
  expect(await tapRapidly('second', [true, false, true])).toBe(true);
  expect(getSentActions()).toEqual(['follow']);
});

test('a refused call rolls back to the value on the account', async () => {
  mockCall.mockRejectedValue(new Refusal('busy'));
  expect(await tapRapidly('third', [true])).toBe(false);
});
