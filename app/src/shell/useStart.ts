import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { watchConnection } from '../api/connection';
import { connectFirebase } from '../api/firebase';
import { loadDevice } from '../device/storage';
import { useLocale, useLocaleLoaded } from '../i18n';
import type { Settings } from '../integrations/settings';
import { watchOwner } from '../session/owner';
import { useThemeFonts } from '../theme';

void preventAutoHideAsync();
// In a provider's pop-up, this hands the answer to the window that opened it.
maybeCompleteAuthSession();

/** Tells a browser's screen reader which voice to use. */
function usePageLanguage() {
  const locale = useLocale();
  useEffect(() => {
    // eslint-disable-next-line no-restricted-globals -- Guarded by the platform check.
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);
}

/** True once the first screen can be drawn. That waits for the device alone, never for the network. */
export function useStart(settings: Settings): boolean {
  const [hasDevice, setHasDevice] = useState(false);
  const hasFonts = useThemeFonts();
  const hasLocale = useLocaleLoaded();
  const isReady = hasDevice && hasFonts && hasLocale;
  usePageLanguage();

  useEffect(() => {
    connectFirebase(settings);
    void loadDevice().then(() => setHasDevice(true));
    return watchConnection();
  }, [settings]);

  useEffect(() => (hasDevice ? watchOwner() : undefined), [hasDevice]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
