import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '../components/OverlayHost';
import { StandingWatcher } from '../components/sellers/StandingWatcher';
import { ToastHost } from '../components/toast';
import { ServicesContext, type Services } from '../integrations/services';
import { useOwnership } from '../session/owner';
import { PushReceiver } from '../session/push';
import { SessionKeeper } from '../session/SessionKeeper';
import { ErrorBoundary } from './ErrorBoundary';
import { GoContext } from './go';
import { Navigation } from './Navigation';
import { go } from './navigator';
import { OfflineFrame } from './OfflineFrame';
import { useCodeAhead } from './screenCode';
import { useStart } from './useStart';

/** The root. An entry point hands in the settings, and whichever services it has. */
export function App(services: Services) {
  const isReady = useStart(services.settings);
  const signOuts = useOwnership((ownership) => ownership.signOuts);
  useCodeAhead();
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <GoContext value={go}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <ErrorBoundary key={signOuts}>
            <SessionKeeper />
            <PushReceiver />
            <StandingWatcher />
            <OverlayHost>
              <OfflineFrame>
                <Navigation startsAtHome={signOuts > 0} />
              </OfflineFrame>
            </OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GoContext>
    </ServicesContext>
  );
}
