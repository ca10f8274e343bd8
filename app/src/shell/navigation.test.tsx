// First, so that its mocks apply to the imports below.
import {
  flushUpdates,
  getStack,
  launchApp,
  pressButton,
  pressTab,
  receiveLink,
  returnToForeground,
} from '../../test-support/renderApp';
import { SECOND } from '@danchu/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Linking, ScrollView } from 'react-native';
import { pressAndroidBack } from '../../test-support/androidBack';
import { backend, client } from '../../test-support/fakeFirebase';
import { Failure, shareRows } from '../api';
import { usePushRegistration } from '../session/push';
import { go } from './navigator';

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

  test('a half-typed tracking number is restored when its order is opened again', async () => {
    const { orders } = backend.getState().documents;
    orders!.push({ ...orders![1], id: 'sold', state: 'paid', buyerId: 'seller', sellerId: 'me' });
    await launchApp('danchu://orders/sold');
    fireEvent.changeText(screen.getByLabelText('Tracking number'), '6543');
    await pressAndroidBack();
    await receiveLink('danchu://orders/sold');
    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('6543');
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

describe('data that changed while it was out of view', () => {
  test('the directory drops an influencer who was blocked', async () => {
    await launchApp('danchu://influencers');
    expect(screen.getByText('seller')).toBeOnTheScreen();
    await receiveLink('danchu://settings');
    const [account] = backend.getState().documents.accounts!;
    act(() => void shareRows('accounts', [{ ...account, blockedIds: ['seller'] }]));
    await pressAndroidBack();
    await flushUpdates();
    expect(screen.queryByText('seller')).toBeNull();
  });

  test('push permission is read again after a visit to the system settings', async () => {
    const register = jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted');
    const push = { register, unregister: jest.fn(), onReceive: () => jest.fn() };
    jest.mocked(Linking.openSettings).mockResolvedValue();
    await launchApp('danchu://settings/notifications', push);
    await pressButton('Open device settings');
    await returnToForeground();
    expect(usePushRegistration.getState().permission).toBe('granted');
  });

  test('a wardrobe recounts an item that sold while Reviews was open', async () => {
    await launchApp('danchu://wardrobes/seller');
    fireEvent.press(screen.getByRole('tab', { name: /^Reviews/ }));
    backend.getState().documents.items![0].state = 'sold';
    fireEvent.press(screen.getByRole('tab', { name: /^Available/ }));
    await flushUpdates();
    await act(() => jest.advanceTimersByTimeAsync(SECOND));
    await flushUpdates();
    expect(screen.getByRole('tab', { name: /^Sold/ })).toHaveTextContent('Sold1');
  });
});
