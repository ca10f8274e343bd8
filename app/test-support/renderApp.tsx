import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { queryClient } from '../src/api';
import '../src/components/toast/Toaster';
import { handDeviceTo } from '../src/device/storage';
import type { PushService } from '../src/integrations/pushService';
import { useSession } from '../src/session';
import { useOwnership } from '../src/session/owner';
import { App } from '../src/shell/App';
// The app imports this and the Toaster lazily. Here they compile before any test's timeout starts.
import '../src/shell/deferredCode';
import { navigator } from '../src/shell/navigator';
import { createDocuments } from './documents';
import { backend } from './fakeFirebase';
import { settings as baseSettings } from './renderScreen';

jest.mock('../src/api/sdk', () => jest.requireActual('./fakeFirebase'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../app.json').expo },
}));
jest.mock('expo-linking', () => {
  const getUrl = jest.fn();
  return { ...jest.requireActual('expo-linking'), getLinkingURL: getUrl, useLinkingURL: getUrl };
});

jest.useFakeTimers();

// The preset's mocks discard their listeners.
for (const module of [AppState, Linking])
  jest
    .mocked(module.addEventListener)
    .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));

const settings = {
  ...baseSettings,
  providers: { apple: { clientId: 'danchu', authorizationUrl: 'https://apple.example/authorize' } },
};

export const media = {
  upload: jest.fn(async () => 'me/uploaded'),
  urlFor: (key: string) => `https://media.example/${key}`,
  remove: async () => undefined,
};

/** Each round renders the reads that the previous round started. */
const UPDATE_ROUNDS = 6;

export async function flushUpdates() {
  for (let round = 0; round < UPDATE_ROUNDS; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Erases the device's storage, and signs `role` in. With null the user is a guest. */
export async function resetDevice(role: string | null) {
  const uid = role && 'me';
  await handDeviceTo('previous-owner');
  await handDeviceTo(uid);
  backend.setState({ uid, documents: createDocuments(role ?? 'member') });
}

/** A cold start of the whole app, by a deep link if `url` is given. The device's storage is kept. */
export async function launchApp(url: string | null = null, push?: PushService) {
  queryClient.clear();
  useSession.setState(useSession.getInitialState(), true);
  useOwnership.setState(useOwnership.getInitialState());
  jest.mocked(getLinkingURL).mockReturnValue(url);
  const view = render(<App settings={settings} media={media} push={push} />);
  await flushUpdates();
  return view;
}

async function emitNativeEvent(name: string, payload: unknown) {
  act(() => DeviceEventEmitter.emit(name, payload));
  await flushUpdates();
}

export const receiveLink = (url: string) => emitNativeEvent('url', { url });
export const returnToForeground = () => emitNativeEvent('change', 'active');

export const getStack = () => navigator.getRootState()?.routes.map(({ name }) => name);

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export async function pressTab(name: string) {
  fireEvent.press(screen.getByRole('link', { name }), { preventDefault() {} });
  await flushUpdates();
}

const addNetworkListener = NetInfo.addEventListener as jest.Mock;

export const setNetworkState = (state: { isConnected: boolean }): void =>
  addNetworkListener.mock.lastCall[0](state);

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.clearAllMocks();
  addNetworkListener.mockImplementation((listener) => {
    listener({ isConnected: true });
    return () => undefined;
  });
  await resetDevice('member');
});

// React reports a crashed screen or an invalid prop here.
afterEach(() => expect(consoleError).not.toHaveBeenCalled());
