import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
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
