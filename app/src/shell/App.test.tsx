// First, so that its mocks apply to the imports below.
import {
  flushUpdates,
  getStack,
  launchApp,
  media,
  pressButton,
  pressTab,
  receiveLink,
  resetDevice,
  returnToForeground,
  setNetworkState,
} from '../../test-support/renderApp';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Dimensions, KeyboardAvoidingView, Pressable } from 'react-native';
import { pressAndroidBack } from '../../test-support/androidBack';
import { backend, client } from '../../test-support/fakeFirebase';
import { findNativeTreeProblems } from '../../test-support/nativeTree';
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

const openBrowser = openAuthSessionAsync as jest.Mock;
const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const NEVER_SETTLES = new Promise(() => undefined);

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

test('an operator can open an order between two other members', async () => {
  await resetDevice('admin');
  await launchApp('danchu://orders/others');
  expect(screen.getByText('123456789012')).toBeOnTheScreen();
});

test('the Sell form shows the next largest bonus once the largest is used up', async () => {
  const { documents } = backend.getState();
  const bonus = { ...documents.promotions![0], kind: 'payout_bonus', maxUsesPerSeller: null };
  documents.promotions = [
    { ...bonus, id: 'large', value: 9_000, maxUses: 1 },
    { ...bonus, id: 'small', value: 2_000, maxUses: null },
  ];
  documents.promotionUses = [{ id: 'large', count: 1 }];
  await launchApp('danchu://sell');
  fireEvent.changeText(screen.getByLabelText('Price'), '50000');
  await flushUpdates();
  expect(screen.getByText('+₩2,000')).toBeOnTheScreen();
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
  act(() => setNetworkState({ isConnected: false }));
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  act(() => setNetworkState({ isConnected: true }));
  await flushUpdates();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

describe('offline', () => {
  beforeEach(async () => {
    await launchApp('danchu://sell');
    act(() => setNetworkState({ isConnected: false }));
  });

  test('the keyboard offset includes the banner’s height', () => {
    fireEvent(screen.getByText('Offline'), 'layout', { nativeEvent: { layout: { height: 90 } } });
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(90);
  });

  test('Home shows one failed state when nothing is cached', async () => {
    await pressTab('Home');
    expect(screen.getAllByText('This didn’t load')).toHaveLength(1);
  });

  test('a network that returned in the background is noticed in the foreground', async () => {
    (NetInfo.refresh as jest.Mock).mockImplementation(async () =>
      setNetworkState({ isConnected: true }),
    );
    await returnToForeground();
    expect(screen.queryAllByText('Offline')).toHaveLength(0);
  });
});
