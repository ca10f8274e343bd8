import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { Go } from './go';
import { linkConfig, NOT_FOUND, TABS } from './linking';
import { isTab } from './routes';

export const navigator = createNavigationContainerRef<ParamListBase>();

function switchToTab(name: string, params: object | undefined) {
  const tabParams = { screen: name, params, merge: params === undefined };
  navigator.dispatch(CommonActions.navigate(TABS, tabParams, { pop: true }));
}

const isSameRoute = (route: Route<string> | undefined, name: string, params: object = {}) =>
  route?.name === name && shallow(route.params ?? {}, params);

const createOpener = (action: 'push' | 'replace') => (name: string, params?: object) => {
  if (isTab(name)) return switchToTab(name, params);
  // A double tap would otherwise open the screen twice.
  if (isSameRoute(navigator.getCurrentRoute(), name, params)) return;
  navigator.dispatch(StackActions[action](name, params));
};

const to = createOpener('push');
const replace = createOpener('replace');

/** `StackActions.popTo` matches by name alone, so it would reuse another item's or order's screen. */
function backTo(name: string, params?: object) {
  const topFirst = [...(navigator.getRootState()?.routes ?? [])].reverse();
  const depth = topFirst.findIndex((route) => isSameRoute(route, name, params));
  if (depth > 0) navigator.dispatch(StackActions.pop(depth));
  else replace(name, params);
}

export const go: Go = {
  to,
  replace,
  backTo,
  back: () => (navigator.canGoBack() ? navigator.goBack() : to('Home')),
  open(path) {
    const state = getStateFromPath(path, linkConfig);
    const route = state && findFocusedRoute(state);
    to(route?.name ?? NOT_FOUND, route?.params);
  },
  getPath() {
    const state = navigator.getRootState();
    return state ? getPathFromState(state, linkConfig) : '/';
  },
};
