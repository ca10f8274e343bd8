import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsFocused } from '../shell/screenContext';

/** While the screen is focused, Android's Back calls `onBack`. The latest to mount takes priority. */
export function useAndroidBack(onBack: (() => void) | undefined) {
  const isEnabled = useIsFocused() && onBack !== undefined && Platform.OS !== 'web';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
