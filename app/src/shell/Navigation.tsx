import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { commonText, useText } from '../i18n';
import { useServices } from '../integrations/services';
import { colors, useIsWide } from '../theme';
import { NOT_FOUND, TABS } from './linking';
import { createLinkingOptions } from './linkingOptions';
import { navigator } from './navigator';
import { NotFoundScreen } from './NotFoundScreen';
import { RouteHost } from './RouteHost';
import { PUSHED_NAMES, TAB_NAMES } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { usePhotoRecovery } from './usePhotoRecovery';

// Without it, a browser leaves the tabs that are out of view within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const HOME = { routes: [{ name: TABS }] };

function tabIn(root: NavigationState | undefined) {
  const tabs = root?.routes.find(({ name }) => name === TABS)?.state;
  return tabs?.routes[tabs.index ?? 0]?.name;
}

/** Under a screen that a link opened, the tabs neither render nor read until they are first focused. */
function Tabs() {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar current={state.routes[state.index]?.name} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={RouteHost} />
      ))}
    </Tab.Navigator>
  );
}

/** Five tabs, with every other screen pushed over them. */
export function Navigation({ startsAtHome }: { startsAtHome: boolean }) {
  const t = useText(commonText);
  const { webUrl } = useServices().settings;
  const linking = useMemo(() => createLinkingOptions(webUrl), [webUrl]);
  const isWide = useIsWide();
  const [tab, setTab] = useState<string>();
  const noteTab = () => setTab(tabIn(navigator.getRootState()));
  const recoverPhotos = usePhotoRecovery();

  return (
    <NavigationContainer
      ref={navigator}
      theme={THEME}
      linking={linking}
      initialState={startsAtHome ? HOME : undefined}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
      onReady={() => {
        noteTab();
        void recoverPhotos();
      }}
      onStateChange={noteTab}
    >
      <View style={styles.columns}>
        {isWide && <Sidebar current={tab} />}
        <View role="main" style={styles.main}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={TABS} component={Tabs} />
            {PUSHED_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={RouteHost} />
            ))}
            <Stack.Screen name={NOT_FOUND} component={NotFoundScreen} />
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
