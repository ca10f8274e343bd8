import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { Go } from './go';
import { linkConfig, NOT_FOUND, TABS } from './linking';
import { isTab } from './routes';

export const navigator = createNavigationContainerRef<ParamListBase>();

const moveBy = (action: 'push' | 'replace' | 'popTo') => (name: string, params?: object) => {
  if (isTab(name))
    return navigator.dispatch(
      CommonActions.navigate(TABS, { screen: name, params }, { pop: true }),
    );

  // A double tap would otherwise open the screen twice.
  const current = navigator.getCurrentRoute();
  if (current?.name === name && shallow(current.params ?? {}, params ?? {})) return;
  navigator.dispatch(StackActions[action](name, params));
};

const to = moveBy('push');

export const go: Go = {
  to,
  replace: moveBy('replace'),
  backTo: moveBy('popTo'),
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
