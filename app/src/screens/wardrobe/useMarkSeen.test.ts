import { renderHook } from '@testing-library/react-native';
import { markSeen } from '../../components/following/markSeen';
import { useMarkSeen } from './useMarkSeen';

jest.mock('../../components/following/markSeen', () => ({ markSeen: jest.fn() }));
jest.mock('../../components/following/useFollow', () => ({
  useFollow: () => ({ seenAt: new Date('2026-05-11') }),
}));

afterEach(() => jest.clearAllMocks());

test('an item listed after seenAt marks the wardrobe as seen', () => {
  renderHook(() => useMarkSeen('owner', [{ listedAt: new Date('2026-05-12') }]));
  expect(markSeen).toHaveBeenCalledWith(['owner']);
});

test('a wardrobe with no item after seenAt makes no call', () => {
  renderHook(() => useMarkSeen('owner', [{ listedAt: new Date('2026-05-10') }]));
  expect(markSeen).not.toHaveBeenCalled();
});
