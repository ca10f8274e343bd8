// First, so that its mocks apply to the imports below.
import {
  flushUpdates,
  launchApp,
  media,
  receiveLink,
  resetDevice,
  returnToForeground,
} from '../../test-support/renderApp';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Dimensions, Keyboard, KeyboardAvoidingView, Pressable, ScrollView } from 'react-native';
import { pressAndroidBack } from '../../test-support/androidBack';
import { backend, client } from '../../test-support/fakeFirebase';
import { findNativeTreeProblems } from '../../test-support/nativeTree';
import { Failure } from '../api';
import { go, navigator } from './navigator';
import { ROUTE_NAMES, routes } from './routes';

jest.mock('expo-image-picker');
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  digestStringAsync: async () => 'digest',
  CryptoDigestAlgorithm: {},
}));
jest.mock('../components/photos/encodePhoto', () => ({
  encodePhoto: async (picture: object) => picture,
}));
jest.useFakeTimers();

const openBrowser = openAuthSessionAsync as jest.Mock;
const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const consoleError = jest.spyOn(console, 'error');
const NEVER_SETTLES = new Promise(() => undefined);

const getStack = () => navigator.getRootState()?.routes.map(({ name }) => name);

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function pressTab(name: string) {
  fireEvent.press(screen.getByRole('link', { name }), { preventDefault() {} });
  await flushUpdates();
}

let emitNetworkState: (state: { isConnected: boolean }) => void;

beforeEach(async () => {
  jest.clearAllMocks();
  (NetInfo.addEventListener as jest.Mock).mockImplementation((listener) => {
    emitNetworkState = listener;
    listener({ isConnected: true });
    return () => undefined;
  });
  await resetDevice('member');
});

// React reports a crashed screen or an invalid prop here.
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('the native tree check reports a bare string and a nested pressable', () => {
  render(
    <Pressable>
      0<Pressable aria-label="Like" />
    </Pressable>,
  );
  expect(findNativeTreeProblems()).toEqual([
    'The string "0" is outside <Text>',
    'VoiceOver cannot reach the nested pressable "Like"',
  ]);
});

describe('a cold start by deep link', () => {
  const ROLES = { anyone: 'member', member: 'member', influencer: 'influencer', operator: 'admin' };
  const PARAMS: Record<string, string> = {
    itemId: 'scarf',
    orderId: 'shipped',
    userId: 'seller',
    marketId: 'spring',
    drawId: 'bag',
    promotionId: 'welcome',
    day: '2026-05-22',
  };

  // The screens under /admin/ are used at a desk, where the browser tests cover them.
  const phoneRoutes = ROUTE_NAMES.filter((name) => !routes[name].path.startsWith('admin/'));

  test.each(phoneRoutes)('renders %s as a valid native tree', async (name) => {
    const params = name === 'Checkout' ? { ...PARAMS, orderId: 'unpaid' } : PARAMS;
    const path = routes[name].path.replace(/:(\w+)/g, (_match, param) => params[param]!);
    await resetDevice(name === 'SignIn' ? null : ROLES[routes[name].access]);
    await launchApp(`danchu://${path}`);

    expect(navigator.getCurrentRoute()?.name).toBe(name);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(findNativeTreeProblems()).toEqual([]);
  });

  test('puts Home under a shared web link', async () => {
    await launchApp('https://danchu.example/wardrobes/seller');
    expect(getStack()).toEqual(['Tabs', 'Wardrobe']);
  });
});

describe('navigation', () => {
  test('a link to a second item opens over the first', async () => {
    await launchApp('danchu://items/coat');
    await receiveLink('https://danchu.example/items/scarf');
    expect(go.getPath()).toBe('/items/scarf');
    await pressAndroidBack();
    expect(go.getPath()).toBe('/items/coat');
  });

  test('a second tap on a tab scrolls its list to the top', async () => {
    await launchApp();
    await pressTab('Home');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  test('the Search tab keeps its query while another tab is open', async () => {
    await launchApp('danchu://search?text=coat');
    await pressTab('Home');
    await pressTab('Search');
    expect(go.getPath()).toBe('/search?text=coat');
  });

  test('backTo returns to the screen with the same params', async () => {
    await launchApp('danchu://items/coat');
    await receiveLink('danchu://items/scarf');
    await receiveLink('danchu://settings');
    act(() => go.backTo('Item', { itemId: 'coat' }));
    expect(getStack()).toEqual(['Tabs', 'Item']);
  });

  test('backTo does not reuse the screen of another item', async () => {
    await launchApp('danchu://items/scarf');
    await receiveLink('danchu://settings');
    act(() => go.backTo('Item', { itemId: 'coat' }));
    await flushUpdates();
    expect(getStack()).toEqual(['Tabs', 'Item', 'Item']);
  });

  test.each([
    ['Android’s Back', pressAndroidBack],
    [
      'VoiceOver’s escape',
      () => fireEvent(screen.getByLabelText('Postcode'), 'accessibilityEscape'),
    ],
  ])('%s asks before it discards a typed address', async (_name, closeSheet) => {
    await launchApp('danchu://settings/addresses');
    await pressButton(/^Add/);
    fireEvent.changeText(screen.getByLabelText('Postcode'), '04524');
    await flushUpdates();
    await closeSheet();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('04524');
  });

  test('leaving a screen dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await launchApp('danchu://search');
    await pressButton(/Trench coat/);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('a save that ends after its form was left', () => {
  let save: { resolve(result: object): void; reject(error: Error): void };

  beforeEach(async () => {
    await launchApp('danchu://settings');
    await receiveLink('danchu://settings/profile');
    fireEvent.changeText(screen.getByLabelText('Nickname'), 'haneul');
    client.functions.send.mockReturnValueOnce(
      new Promise((resolve, reject) => (save = { resolve, reject })),
    );
    await pressButton('Save');
    await pressAndroidBack();
  });

  test('does not close the screen underneath', async () => {
    save.resolve({});
    await flushUpdates();
    expect(getStack()).toEqual(['Tabs', 'Settings']);
  });

  test('reports its failure in a toast', async () => {
    save.reject(new Failure('unreachable'));
    await flushUpdates();
    expect(screen.getByText(/isn’t answering/)).toBeOnTheScreen();
  });
});

test('an operator can open an order between two other members', async () => {
  await resetDevice('admin');
  await launchApp('danchu://orders/others');
  expect(screen.getByText('123456789012')).toBeOnTheScreen();
});

test('a link that no app can open is reported in a toast', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));
  await launchApp('danchu://settings');
  await pressButton(/^Terms/);
  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
});

test.each([
  [1, '25%'],
  [2, '50%'],
])('at font scale %d, a shortcut on My is %s wide', async (fontScale, width) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await launchApp('danchu://my');
  expect(screen.getByRole('button', { name: 'Addresses' })).toHaveStyle({ width });
});

describe('payment', () => {
  test('the gateway opens with a return URL in the app’s scheme', async () => {
    await launchApp('danchu://checkout/unpaid');
    await pressButton(/^Pay/);
    expect(openBrowser).toHaveBeenCalledWith(
      'https://gateway.example/pay',
      'danchu://checkout/unpaid',
      expect.anything(),
    );
  });

  test('the return link opens the paid order after the app was killed', async () => {
    await launchApp('danchu://checkout/shipped');
    expect(getStack()).toEqual(['Tabs', 'Order']);
  });

  test('a return link that arrives after the webhook does not open the order twice', async () => {
    await launchApp('danchu://orders/shipped');
    await receiveLink('danchu://checkout/shipped?paymentKey=1');
    expect(getStack()).toEqual(['Tabs', 'Order']);
  });
});

describe('sign-in', () => {
  /** Returns the `state` that the provider received. */
  async function killAppOnProviderPage() {
    openBrowser.mockReturnValueOnce(NEVER_SETTLES);
    const app = await launchApp('danchu://sign-in');
    await pressButton('Continue with Apple');
    app.unmount();
    return new URL(openBrowser.mock.lastCall[0]).searchParams.get('state')!;
  }

  const createRedirect = (state: string) =>
    `danchu://sign-in#${new URLSearchParams({ id_token: 'token', state })}`;

  beforeEach(() => resetDevice(null));

  test('a provider’s redirect signs in after the app was killed', async () => {
    await launchApp(createRedirect(await killAppOnProviderPage()));
    expect(client.auth.signInWithProvider.mock.calls).toEqual([
      ['apple', { idToken: 'token', rawNonce: expect.any(String) }],
    ]);
  });

  test('a redirect with an unknown state is ignored', async () => {
    await killAppOnProviderPage();
    await launchApp(createRedirect('unknown~danchu://sign-in'));
    expect(client.auth.signInWithProvider).not.toHaveBeenCalled();
  });

  test('signing in on a second Sign-in screen returns to the link that asked for it', async () => {
    await launchApp('danchu://sign-in');
    await receiveLink('danchu://orders/shipped');
    await pressButton('Sign in');
    act(() => backend.setState({ uid: 'me' }));
    await flushUpdates();
    expect(go.getPath()).toBe('/orders/shipped');
  });

  test('Android’s Back returns from the code to the e-mail address', async () => {
    await launchApp('danchu://sign-in');
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'me@danchu.example');
    await pressButton('Send me a code');
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('me@danchu.example');
  });
});

describe('a restart while the camera is open', () => {
  beforeEach(async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    picker.launchCameraAsync.mockReturnValue(NEVER_SETTLES);
    const app = await launchApp('danchu://orders/shipped/problem');
    await pressButton('Camera');
    app.unmount();
  });

  test('reopens the form and uploads the photo', async () => {
    const photo = { uri: 'file:///taken.jpg' };
    picker.getPendingResultAsync.mockResolvedValue({ assets: [photo] });
    await launchApp();
    expect(go.getPath()).toBe('/orders/shipped/problem');
    expect(media.upload.mock.calls).toEqual([[photo, expect.anything()]]);
  });

  test('stays on Home if no photo was taken', async () => {
    picker.getPendingResultAsync.mockResolvedValue(null);
    await launchApp();
    expect(getStack()).toEqual(['Tabs']);
  });
});

test('a photo that failed to load offline is requested again on reconnection', async () => {
  await launchApp('danchu://orders/shipped');
  act(() => emitNetworkState({ isConnected: false }));
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  act(() => emitNetworkState({ isConnected: true }));
  await flushUpdates();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

describe('offline', () => {
  beforeEach(async () => {
    await launchApp('danchu://sell');
    act(() => emitNetworkState({ isConnected: false }));
  });

  test('the keyboard offset includes the banner’s height', () => {
    fireEvent(screen.getByText('Offline'), 'layout', { nativeEvent: { layout: { height: 90 } } });
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(90);
  });

  test('a network that returned in the background is noticed in the foreground', async () => {
    (NetInfo.refresh as jest.Mock).mockImplementation(async () =>
      emitNetworkState({ isConnected: true }),
    );
    await returnToForeground();
    expect(screen.queryAllByText('Offline')).toHaveLength(0);
  });
});
