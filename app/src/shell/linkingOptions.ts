import {
  CommonActions,
  findFocusedRoute,
  getActionFromState,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createAppUrl } from '../integrations/appUrl';
import { linkConfig } from './linking';
import { navigator } from './navigator';
import { isTab } from './routes';

/** The Sign-in screen reads these URLs itself, so they never become route params. */
const isProviderRedirect = (url: string) => /[?#&]state=/.test(url);

/**
 * React Navigation's default gives up after 150 ms, and misses a link that Android delivers to a
 * killed app whose task is still in Recents. expo-linking records both.
 */
function getInitialUrl(): string | null {
  const url = getLinkingURL();
  return url && isProviderRedirect(url) ? createAppUrl('sign-in') : url;
}

interface LinkedRoute {
  name: string;
  params?: { orderId?: string };
}

/** On Android the webhook can replace Checkout with its order before the gateway's link arrives. */
const isLatePaymentReturn = (target: LinkedRoute, current: LinkedRoute) =>
  target.name === 'Checkout' &&
  current.name === 'Order' &&
  target.params?.orderId === current.params?.orderId;

const getActionForLink: typeof getActionFromState = (state, config) => {
  const target = findFocusedRoute(state);
  const current = navigator.getCurrentRoute();
  if (!target || !current || isTab(target.name)) return getActionFromState(state, config);

  const isOpen = target.name === current.name && shallow(target.params ?? {}, current.params ?? {});
  if (isOpen || isLatePaymentReturn(target, current))
    return CommonActions.navigate(current.name, current.params);

  // `navigate` would reuse the current screen, and its form state, for another item or order.
  const push: NavigationAction = StackActions.push(target.name, target.params);
  // The option's type lists only the common actions, but the container dispatches any.
  return push as CommonActions.Action;
};

export const createLinkingOptions = (webUrl: string): LinkingOptions<ParamListBase> => ({
  prefixes: [createAppUrl('/'), webUrl],
  filter: (url) => !isProviderRedirect(url),
  config: linkConfig,
  ...(Platform.OS !== 'web' && {
    getInitialURL: getInitialUrl,
    getActionFromState: getActionForLink,
  }),
});
