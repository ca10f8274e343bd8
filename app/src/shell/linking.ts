import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { PUSHED_NAMES, routes, TAB_NAMES, type RouteName } from './routes';

export const TABS = 'Tabs';
export const NOT_FOUND = 'NotFound';

const pathsOf = (names: readonly RouteName[]) =>
  Object.fromEntries(names.map((name) => [name, routes[name].path]));

export const linkConfig = {
  // A link opened cold has Home under it, so Back stays in the app.
  initialRouteName: TABS,
  screens: { [TABS]: { screens: pathsOf(TAB_NAMES) }, ...pathsOf(PUSHED_NAMES), [NOT_FOUND]: '*' },
} as LinkingOptions<ParamListBase>['config'];

export const linkingFor = (webUrl: string): LinkingOptions<ParamListBase> => ({
  prefixes: [createURL('/'), webUrl],
  // A provider's answer to a sign-in belongs to expo-auth-session.
  filter: (url) => !/[?#&]state=/.test(url),
  config: linkConfig,
});
